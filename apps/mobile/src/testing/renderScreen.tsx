import type { InitialState } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';

import type { Account } from '../api/generated';
import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import type { RootRoutes, RouteArguments, TabRootRoutes } from '../navigation/routes';
import { setNetworkConnected } from '../store/connectivitySlice';
import { startSession } from '../store/session';
import { createAppStore } from '../store/store';
import type { AppStore } from '../store/types';
import { buildAccount } from './factories/user';
import { mockSuccess } from './mockApi';
import { createMockServices } from './mockServices';

interface RenderOptions {
  /** The signed-in account, or null to start signed out. */
  account?: Account | null;
  services?: ReturnType<typeof createMockServices>;
  /** Runs before the first render. */
  prepareStore?: (store: AppStore) => void;
}

let stopApp: (() => Promise<void>) | undefined;

/** Unmounts the app and stops its store. Rendering again then acts as a restart. */
export async function closeApp() {
  await stopApp?.();
  stopApp = undefined;
}

afterEach(closeApp);

async function renderNavigator(
  initialState: InitialState | undefined,
  { account = buildAccount(), services = createMockServices(), prepareStore }: RenderOptions = {},
) {
  const { store, restoreState, startListeners } = createAppStore(services);
  const stopListeners = startListeners();
  await restoreState();
  if (account) {
    mockSuccess('get', '/me', account);
    await store.dispatch(startSession({ token: 'test-token', account }));
  }
  prepareStore?.(store);

  const { unmountAsync } = await renderAsync(
    <AppProviders services={services} store={store}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  stopApp = async () => {
    await unmountAsync();
    stopListeners();
  };

  function setOffline(isOffline: boolean) {
    act(() => {
      store.dispatch(setNetworkConnected(!isOffline));
    });
  }
  return { store, services, setOffline };
}

/** Renders the real navigator and store at the app's first screen. */
export function renderApp(options?: RenderOptions) {
  return renderNavigator(undefined, options);
}

/** Renders one screen. The Privacy screen, which sends no request, is beneath it as the target of Back. */
export function renderScreen([name, params]: RouteArguments<RootRoutes>, options?: RenderOptions) {
  return renderNavigator({ routes: [{ name: 'Privacy' }, { name, params }] }, options);
}

/** Waits until the screen that renderScreen opened has closed. */
export function waitForScreenClose() {
  return screen.findByRole('heading', { name: 'Privacy' });
}

export function renderTab([name, params]: RouteArguments<TabRootRoutes>, options?: RenderOptions) {
  const tab = { name: `${name}Tab`, state: { routes: [{ name, params }] } };
  return renderNavigator({ routes: [{ name: 'Tabs', state: { routes: [tab] } }] }, options);
}
