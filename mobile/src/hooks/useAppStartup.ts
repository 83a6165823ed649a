import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Font from 'expo-font';
import { useEffect } from 'react';

import { monitorConnectivity } from '@/api/connectivity';
import { useSettingsStore } from '@/stores/settings';
import { restoreSession } from '@/sync/sessionLifecycle';
import { fontAssets } from '@/theme/typography';

async function loadStoredState(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  await restoreSession();
}

async function startApp(): Promise<void> {
  monitorConnectivity();
  await Promise.all([Font.loadAsync(fontAssets), loadStoredState()]);
}

/** Load all that the first screen needs from the phone. `mutate` retries after a failure. */
export function useAppStartup(): UseMutationResult<void, Error, void> {
  const startup = useMutation({ mutationFn: startApp });
  const { mutate } = startup;
  useEffect(() => mutate(), [mutate]);
  return startup;
}
