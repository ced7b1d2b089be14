import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, type Persistor, persistStore } from 'redux-persist';

import { registerAccessListeners } from '../api/accessListeners';
import { api } from '../api/api';
import { registerOfflineCacheListeners } from '../api/offlineCache';
import { registerRealtimeListeners } from '../api/realtime';
import { registerActivityListeners } from '../features/activity/listeners';
import { registerLiveListeners } from '../features/live/listeners';
import { registerMediaListeners } from '../features/media/listeners';
import { registerMessagingListeners } from '../features/messaging/listeners';
import { registerWalletListeners } from '../features/wallet/listeners';
import type { Services } from '../services/services';
import { registerConnectivityListeners, watchDeviceState } from './connectivity';
import { createRootReducer } from './rootReducer';
import { registerSessionListeners } from './session';
import { restoreToken } from './sessionSlice';
import type { AppDispatch, RootState } from './types';

const listenerRegistrations = [
  registerSessionListeners,
  registerConnectivityListeners,
  registerOfflineCacheListeners,
  registerAccessListeners,
  registerRealtimeListeners,
  registerActivityListeners,
  registerLiveListeners,
  registerMediaListeners,
  registerMessagingListeners,
  registerWalletListeners,
];

export function createAppStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the whole API cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let persistor: Persistor | undefined;

  /** Loads the persisted slices and then the token. */
  async function restoreState() {
    await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
    store.dispatch(restoreToken(await services.tokenStore.readToken()));
  }

  /** Starts the background work. Returns a function that stops it. */
  function startListeners() {
    for (const registerListeners of listenerRegistrations)
      registerListeners(listeners.startListening);
    // redux-persist writes from a timer. Android stops timers in the background and can end the process.
    listeners.startListening({
      predicate: (action, state) => !state.connectivity.isInForeground && action.type !== FLUSH,
      effect: () => void persistor?.flush(),
    });
    const stopWatching = watchDeviceState(store);
    return () => {
      stopWatching();
      listeners.clearListeners();
      store.dispatch(api.util.resetApiState());
      // Android can mount the app again in one process; a late write would overwrite the new store's.
      persistor?.pause();
      void persistor?.flush();
    };
  }

  return { store, restoreState, startListeners };
}
