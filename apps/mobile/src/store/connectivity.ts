import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AccessibilityInfo, AppState } from 'react-native';

import { api } from '../api/api';
import { i18n } from '../i18n/i18n';
import { selectIsOffline, setInForeground, setNetworkConnected } from './connectivitySlice';
import type { AppStore, RootState, StartListening } from './types';

export const PROBE_INTERVAL_MS = 3000;

const healthApi = api.injectEndpoints({
  endpoints: (build) => ({
    probeServer: build.mutation<null, undefined>({ query: () => '/healthz' }),
  }),
});

/** Mirrors the network and foreground state into the store. Returns a function that stops it. */
export function watchDeviceState(store: AppStore): () => void {
  // NetInfo's own reachability check calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) => {
    let wasOffline = false;
    const unsubscribeStore = store.subscribe(() => {
      const isOffline = selectIsOffline(store.getState());
      if (isOffline === wasOffline) return;
      wasOffline = isOffline;
      // Announced here because each mounted screen has its own offline strip.
      if (isOffline) AccessibilityInfo.announceForAccessibility(i18n.t('common.offline.banner'));
      dispatch(isOffline ? onOffline() : onOnline());
    });
    const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
      dispatch(setNetworkConnected(isConnected !== false));
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(setInForeground(status !== 'background'));
    });
    return () => {
      unsubscribeStore();
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  });
}

function shouldProbeServer({ connectivity }: RootState): boolean {
  return (
    connectivity.isNetworkConnected &&
    connectivity.isInForeground &&
    !connectivity.isServerReachable
  );
}

/** Polls an unreachable server. The base query marks it reachable on the first response. */
export function registerConnectivityListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      shouldProbeServer(state) !== shouldProbeServer(previousState),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      while (shouldProbeServer(listener.getState())) {
        await listener.delay(PROBE_INTERVAL_MS);
        await listener.dispatch(
          healthApi.endpoints.probeServer.initiate(undefined, { track: false }),
        );
      }
    },
  });
}
