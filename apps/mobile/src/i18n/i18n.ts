// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

// With bundled resources and initAsync off, initialization completes before init returns.
void i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the first of the device's languages that the app supports. */
export function pickLanguage(deviceLanguageCodes: (string | null)[]): Language {
  const matches = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return matches[0] ?? 'en';
}
