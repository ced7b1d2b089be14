import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';

import type { MemberRoutes, RootRoutes, RouteArguments, TabRootRoutes } from './routes';

const PANE_ROUTE_NAMES = ['Contribution', 'Community', 'Thread', 'UserProfile'] as const;

export type PaneRoute = RouteArguments<Pick<MemberRoutes, (typeof PANE_ROUTE_NAMES)[number]>>;

/** Calls `exit` if the pane's content may be replaced. */
export type ExitGuard = (exit: () => void) => Promise<void>;

/** The side of a tablet's split view that a component is in. It is null outside a split view. */
export type Pane =
  | { side: 'list'; openDetail: (route: PaneRoute) => void }
  | {
      side: 'detail';
      closeDetail: () => void;
      isBesideList: boolean;
      /** Returns a function that removes the guard. */
      registerExitGuard: (guard: ExitGuard) => () => void;
    };

export const PaneContext = createContext<Pane | null>(null);

function isPaneRoute(route: RouteArguments<RootRoutes>): route is PaneRoute {
  return PANE_ROUTE_NAMES.some((name) => name === route[0]);
}

/** Navigation for features. It opens a list's item in the detail pane where there is one. */
export function useNavigator() {
  const navigation = useNavigation();
  const pane = use(PaneContext);

  return useMemo(
    () => ({
      openScreen: (...route: RouteArguments<RootRoutes>) => {
        if (pane?.side === 'list' && isPaneRoute(route)) pane.openDetail(route);
        else navigation.dispatch(StackActions.push(route[0], route[1]));
      },
      replaceScreen: (...[name, params]: RouteArguments<RootRoutes>) => {
        navigation.dispatch(StackActions.replace(name, params));
      },
      /** Replaces a form and the Create picker beneath it, so that Back skips both. */
      replaceCreateFlow: (...[name, params]: RouteArguments<RootRoutes>) => {
        navigation.dispatch((state) => {
          const keptRoutes = state.routes.slice(0, -1).filter((route) => route.name !== 'Create');
          return CommonActions.reset({
            ...state,
            routes: [...keptRoutes, { name, params }],
            index: keptRoutes.length,
          });
        });
      },
      /** Closes the screens above the tabs and shows the first screen of one tab. */
      openTab: (...[screen, params]: RouteArguments<TabRootRoutes>) => {
        const tab = { screen: `${screen}Tab`, params: { screen, params, pop: true } };
        navigation.dispatch(CommonActions.navigate('Tabs', tab, { pop: true }));
      },
      goBack: () => {
        if (pane?.side === 'detail') pane.closeDetail();
        else navigation.goBack();
      },
    }),
    [navigation, pane],
  );
}
