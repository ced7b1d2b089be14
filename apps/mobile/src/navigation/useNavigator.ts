import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';

import { isCurrentRoute } from './currentRoute';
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

/**
 * Navigation for features. It opens a list's item in the detail pane where there is one.
 *
 * A request can finish after the user has left its screen, so the functions that close or replace
 * the calling screen do nothing unless it is focused.
 */
export function useNavigator() {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const pane = use(PaneContext);

  return useMemo(
    () => ({
      openScreen: (...route: RouteArguments<RootRoutes>) => {
        const [name, params] = route;
        // The second press of a double tap finds its screen open already.
        if (container && isCurrentRoute(container, { name, params })) return;
        if (pane?.side === 'list' && isPaneRoute(route)) pane.openDetail(route);
        else navigation.dispatch(StackActions.push(name, params));
      },
      replaceScreen: (...[name, params]: RouteArguments<RootRoutes>) => {
        if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
      },
      /** Replaces a form and the Create picker beneath it, so that Back skips both. */
      replaceCreateFlow: (...[name, params]: RouteArguments<RootRoutes>) => {
        if (!navigation.isFocused()) return;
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
        // SplitView detects this call by the new params object.
        const tab = {
          screen: `${screen}Tab`,
          params: { screen, params: { ...params }, pop: true },
        };
        navigation.dispatch(CommonActions.navigate('Tabs', tab, { pop: true }));
      },
      goBack: () => {
        if (pane?.side === 'detail') pane.closeDetail();
        else if (navigation.isFocused()) navigation.goBack();
      },
    }),
    [container, navigation, pane],
  );
}
