import { randomUUID } from 'node:crypto';

import type { MeRead, TokenPair } from '@/api/generated/api.schemas';

import { API_URL } from './environment';

async function sendRequest<Result>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function generateEmail(localPart = 'member') {
  return `${localPart}@${randomUUID().slice(0, 6)}.example`;
}

export function listMails(email: string) {
  return sendRequest<{ subject: string; body: string }[]>(
    'GET',
    `/dev/mails?recipient=${encodeURIComponent(email)}`,
  );
}

export async function readLatestCode(email: string) {
  const mails = await listMails(email);
  return mails.at(-1)!.body.match(/\d{6}/)![0];
}

/** Arranges data through the real API, as one member. */
export class ApiClient {
  private constructor(
    readonly accessToken: string,
    readonly me: MeRead,
  ) {}

  private static async authenticate(path: string, email: string, fields: object = {}) {
    await sendRequest('POST', '/auth/code', { email });
    const tokens = await sendRequest<TokenPair>('POST', path, {
      email,
      code: await readLatestCode(email),
      ...fields,
    });
    return new ApiClient(
      tokens.access_token,
      await sendRequest('GET', '/me', undefined, tokens.access_token),
    );
  }

  static signIn(email: string) {
    return ApiClient.authenticate('/auth/verify', email);
  }

  static registerClinic({
    name = 'Marmara Clinic',
    adminName = 'Selin Aydın',
    email = generateEmail('selin'),
  } = {}) {
    return ApiClient.authenticate('/clinics', email, {
      id: randomUUID(),
      name,
      admin_name: adminName,
      default_currency: 'TRY',
    });
  }

  sendRequest<Result = unknown>(method: string, path: string, body?: object) {
    return sendRequest<Result>(method, path, body, this.accessToken);
  }

  async listItems<Item = { id: string }>(path: string) {
    return (await this.sendRequest<{ items: Item[] }>('GET', path)).items;
  }

  createRecord(path: string, fields: object) {
    return this.sendRequest<{ id: string }>('POST', path, { id: randomUUID(), ...fields });
  }

  createTransaction(fields: object = {}) {
    return this.createRecord('/transactions', {
      type: 'income',
      amount: '1500.00',
      currency: 'TRY',
      operation_label: 'Consultation',
      occurred_at: new Date().toISOString(),
      ...fields,
    });
  }

  createShortcut(fields: object = {}) {
    return this.createRecord('/shortcuts', {
      label: 'Consultation',
      type: 'income',
      amount: '1500.00',
      currency: 'TRY',
      ...fields,
    });
  }

  async inviteAssistant(name = 'Elif Demir') {
    const email = generateEmail('assistant');
    await this.createRecord('/members', { name, email });
    return ApiClient.signIn(email);
  }
}
