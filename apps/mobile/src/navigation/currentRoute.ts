import { shallowEqual } from 'react-redux';

interface NamedRoute {
  name: string;
  params?: object;
}

/** Whether the screen in front has the name and the params of `route`. */
export function isCurrentRoute(
  container: { getCurrentRoute: () => NamedRoute | undefined },
  route: NamedRoute | undefined,
): boolean {
  const currentRoute = container.getCurrentRoute();
  return currentRoute?.name === route?.name && shallowEqual(currentRoute?.params, route?.params);
}
