import axios, { type AxiosRequestConfig, CanceledError, isAxiosError, isCancel } from 'axios';

import { getServices } from '@/services/registry';
import { type Credentials, saveCredentials, useSessionStore } from '@/stores/session';

import { checkConnectivity } from './connectivity';
import { getErrorResponse } from './errors';
import type { TokenPair } from './generated/api.schemas';

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let pendingRefresh: Promise<void> | null = null;

function getCredentials(): Credentials | null {
  return useSessionStore.getState().credentials;
}

async function sendOnce<Data>(config: AxiosRequestConfig, tokens?: TokenPair): Promise<Data> {
  try {
    const response = await httpClient.request<Data>({
      ...config,
      baseURL: getServices().apiUrl,
      headers: { Authorization: tokens && `Bearer ${tokens.access_token}`, ...config.headers },
    });
    return response.data;
  } catch (error) {
    if (isAxiosError(error) && !error.response && !isCancel(error)) {
      checkConnectivity();
    }
    throw error;
  }
}

async function rotateTokens(credentials: Credentials): Promise<void> {
  const data = { refresh_token: credentials.tokens.refresh_token };
  try {
    const tokens = await sendOnce<TokenPair>({ method: 'POST', url: '/auth/refresh', data });
    if (getCredentials() === credentials) {
      await saveCredentials({ ...credentials, tokens });
    }
  } catch (error) {
    // Only the server's refusal ends the session. A timeout or a 5xx keeps the tokens.
    if (getErrorResponse(error)?.code === 'unauthorized' && getCredentials() === credentials) {
      useSessionStore.setState({ wasRevoked: true });
    }
    throw error;
  }
}

/** Replace refusedCredentials unless that has already happened. Callers share one request. */
export async function refreshTokens(refusedCredentials: Credentials): Promise<void> {
  if (getCredentials() === refusedCredentials) {
    pendingRefresh ??= rotateTokens(refusedCredentials).finally(() => {
      pendingRefresh = null;
    });
  }
  await pendingRefresh;
}

/** The transport of every generated API function. Retries once after refreshing the tokens. */
export async function sendRequest<Data>(
  generatedConfig: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Data> {
  const headers = { ...generatedConfig.headers, ...options?.headers };
  const config = { ...generatedConfig, ...options, headers };
  const credentials = getCredentials();
  try {
    return await sendOnce<Data>(config, credentials?.tokens);
  } catch (error) {
    if (!credentials || getErrorResponse(error)?.code !== 'unauthorized') {
      throw error;
    }
  }
  await refreshTokens(credentials);
  const newCredentials = getCredentials();
  if (newCredentials?.storageId !== credentials.storageId) {
    throw new CanceledError('The session ended during the request.');
  }
  return sendOnce<Data>(config, newCredentials.tokens);
}

/** The options of a write. Every retry of one write must pass the same key. */
export function buildWriteOptions(idempotencyKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
