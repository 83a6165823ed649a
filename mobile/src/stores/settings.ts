import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale, ThemePreference } from '@/api/generated/api.schemas';
import { getDeviceLocale, i18n } from '@/i18n';

export interface Settings {
  locale: Locale;
  theme: ThemePreference;
}

/** The phone's copy of the member's language and theme. It also applies while signed out. */
export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ locale: getDeviceLocale(), theme: 'system' }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

useSettingsStore.subscribe(({ locale }) => {
  if (locale !== i18n.language) {
    void i18n.changeLanguage(locale);
  }
});
