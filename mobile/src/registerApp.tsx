import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type Services, setServices } from '@/services/registry';

function App(): ReactNode {
  return <ExpoRoot context={require.context('./app')} />;
}

/** Start the app with the services that an entry point provides. */
export function registerApp(services: Services): void {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
