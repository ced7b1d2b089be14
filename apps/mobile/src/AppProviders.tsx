import { useCalendars, useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider } from './components/ConfirmDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { i18n, pickLanguage } from './i18n/i18n';
import { Uses24HourClockContext } from './i18n/useFormat';
import { type Services, ServicesContext } from './services/services';
import { useAppSelector } from './store/hooks';
import type { AppStore } from './store/types';
import { palettes } from './theme/colors';
import { ColorSchemeContext } from './theme/theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

/** Applies the chosen appearance and language, or the device's, and the device's clock setting. */
function PreferencesProvider({ children }: { children: ReactNode }) {
  const preferences = useAppSelector((state) => state.preferences);
  const { appearance } = preferences;
  const deviceColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const deviceLanguage = pickLanguage(useLocales().map((locale) => locale.languageCode));
  const [{ uses24hourClock }] = useCalendars();
  const colorScheme = appearance === 'system' ? deviceColorScheme : appearance;
  const language = preferences.language === 'system' ? deviceLanguage : preferences.language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  // System pickers, share sheets and Android's navigation bar take their colors from this setting.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  // The root view shows during rotation and behind the keyboard's corners.
  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <Uses24HourClockContext value={uses24hourClock === true}>{children}</Uses24HourClockContext>
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
