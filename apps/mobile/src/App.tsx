import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { createAppStore } from './store/store';
import { fontAssets } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Drawn above the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [{ store, restoreState, startListeners }] = useState(() => createAppStore(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const stopListeners = startListeners();
    // If the token is unreadable, the app starts signed out.
    void restoreState().finally(() => setIsRestored(true));
    return stopListeners;
  }, [restoreState, startListeners]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
      {children}
    </AppProviders>
  );
}
