// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@/api/generated/api.schemas';

import * as en from './locales/en';
import * as tr from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  // `satisfies` makes a missing Turkish key a type error.
  resources: { en: { translation: en }, tr: { translation: tr satisfies typeof en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
