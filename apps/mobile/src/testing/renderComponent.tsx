import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { api } from '../api/api';
import { AppProviders } from '../AppProviders';
import { SheetProvider } from '../components/SheetProvider';
import { AccountContext } from '../hooks/useAccount';
import { setSession } from '../store/sessionSlice';
import { createAppStore } from '../store/store';
import { buildAccount } from './factories/user';
import { createMockServices } from './mockServices';

let stopComponent: (() => Promise<void>) | undefined;

afterEach(async () => {
  await stopComponent?.();
  stopComponent = undefined;
});

/** Renders a component that several screens share, signed in and without a navigator. */
export async function renderComponent(element: ReactElement, services = createMockServices()) {
  const { store } = createAppStore(services);
  const account = buildAccount();
  store.dispatch(setSession({ token: 'test-token', account }));
  const { unmountAsync } = await renderAsync(
    <AppProviders services={services} store={store}>
      <AccountContext value={account}>
        <SheetProvider>{element}</SheetProvider>
      </AccountContext>
    </AppProviders>,
  );
  stopComponent = async () => {
    await unmountAsync();
    // Clears the cache's eviction timers, which would keep Jest's worker alive.
    store.dispatch(api.util.resetApiState());
  };
  return services;
}
