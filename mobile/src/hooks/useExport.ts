import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';

import { buildWriteOptions } from '@/api/client';
import { createExport } from '@/api/generated/api';
import type { ExportCreate } from '@/api/generated/api.schemas';

import { showErrorToast } from './useOnlineWrite';

async function openExport(body: ExportCreate): Promise<void> {
  // Each attempt has a new idempotency key, because the answer to a known key has no URL.
  const { url } = await createExport(body, buildWriteOptions(randomUUID()));
  await Linking.openURL(url);
}

/** Request an export and open its signed URL in the phone's browser, which downloads the file. */
export function useExport(): UseMutationResult<void, Error, ExportCreate> {
  return useMutation({ mutationFn: openExport, onError: (error) => showErrorToast(error) });
}
