import { TamaguiProvider } from '@tamagui/core';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/stores/settings';
import { palettes } from '@/theme/colors';
import { tamaguiConfig } from '@/theme/tamaguiConfig';
import { ColorSchemeContext } from '@/theme/usePalette';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...palettes.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...palettes.dark } },
};

export interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
        <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </TamaguiProvider>
    </ColorSchemeContext>
  );
}
