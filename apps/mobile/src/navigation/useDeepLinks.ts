import {
  getStateFromPath,
  type NavigationContainerRef,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';

import { isCurrentRoute } from './currentRoute';
import { type LinkedRoute, linking, parseSharedLink } from './linking';
import type { RootRoutes } from './routes';

type Navigation = NavigationContainerRef<RootRoutes>;

/** React Navigation would navigate instead, which replaces an open screen of the same name. */
function pushRoute(navigation: Navigation, route: LinkedRoute | undefined) {
  if (route && navigation.isReady() && !isCurrentRoute(navigation, route)) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  }
}

/**
 * Returns the NavigationContainer props that open shared links above the tabs. A link is kept until
 * a member leaves its screen, so it survives sign-in, onboarding and an expired session.
 *
 * React Navigation's `lastUnhandled` option is not used, because it restores a link that arrived
 * while signed out as the only route, with no screen for Back.
 */
export function useDeepLinks(isMember: boolean) {
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const linkedRoute = useRef<LinkedRoute>(undefined);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const route = parseSharedLink(url);
      if (!route) return;
      linkedRoute.current = route;
      if (isMember) pushRoute(navigationRef, route);
    });
    return () => subscription.remove();
  }, [isMember, navigationRef]);

  useEffect(() => {
    if (isMember) pushRoute(navigationRef, linkedRoute.current);
  }, [isMember, navigationRef]);

  function clearClosedLink() {
    if (isMember && !isCurrentRoute(navigationRef, linkedRoute.current)) {
      linkedRoute.current = undefined;
    }
  }

  const recordingLinking = useMemo<typeof linking>(
    () => ({
      ...linking,
      // Receives the path that started the app.
      getStateFromPath(path, config) {
        linkedRoute.current = parseSharedLink(path) ?? linkedRoute.current;
        return getStateFromPath(path, config);
      },
    }),
    [],
  );

  return { ref: navigationRef, linking: recordingLinking, onStateChange: clearClosedLink };
}
