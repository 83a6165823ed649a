import { create } from 'zustand';

import type { MeRead, TokenPair } from '@/api/generated/api.schemas';
import { getServices } from '@/services/registry';

const SECURE_STORE_KEY = 'credentials.v1';

export interface Credentials {
  /** Identifies the member's MemberStorage. */
  storageId: string;
  tokens: TokenPair;
}

interface SessionState {
  isSignedIn: boolean;
  /** True if the server, and not the user, ended the last session. */
  wasRevoked: boolean;
  credentials: Credentials | null;
  /** Keeps its value after sign-out, because screens render once more before they unmount. */
  me: MeRead | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isSignedIn: false,
  wasRevoked: false,
  credentials: null,
  me: null,
}));

export function selectMe({ me }: SessionState): MeRead {
  if (!me) {
    throw new Error('selectMe was called before any member signed in.');
  }
  return me;
}

export function getCurrentMe(): MeRead {
  return selectMe(useSessionStore.getState());
}

export async function loadCredentials(): Promise<Credentials | null> {
  const json = await getServices().secureStore.getItem(SECURE_STORE_KEY);
  const credentials = json === null ? null : (JSON.parse(json) as Credentials);
  useSessionStore.setState({ credentials });
  return credentials;
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  useSessionStore.setState({ credentials });
  await getServices().secureStore.setItem(SECURE_STORE_KEY, JSON.stringify(credentials));
}

export async function removeCredentials(): Promise<void> {
  useSessionStore.setState({ credentials: null });
  await getServices().secureStore.removeItem(SECURE_STORE_KEY);
}
