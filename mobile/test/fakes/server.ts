import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type {
  ErrorCode,
  ErrorResponse,
  MemberRead,
  PatientChanges,
  ShortcutRead,
  TransactionRead,
} from '@/api/generated/api.schemas';

import { buildMe, buildTransaction } from '../support/builders';

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
}

/** Null is a network error. */
export type FakeResponse = { status: number; data?: unknown } | null;

/** Calling applyDefault and then returning null models a lost response. */
type Handler = (
  request: FakeRequest,
  applyDefault: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

export function buildError(status: number, code: ErrorCode, details: Partial<ErrorResponse> = {}) {
  return { status, data: { code, message: code, ...details } };
}

class Collection<Row extends { id: string | number }> {
  rows: Row[] = [];

  constructor(public buildRow = (fields: Partial<Row>) => fields as Row) {}

  add(...rows: Row[]) {
    this.rows.push(...rows);
  }

  handleRequest({ method, body }: FakeRequest, id?: string): FakeResponse {
    const { expected_values: _expectedValues, ...fields } = body;
    if (method === 'POST') {
      this.add(this.buildRow(fields as Partial<Row>));
      return { status: 201, data: this.rows.at(-1) };
    }
    if (id === undefined) {
      return { status: 200, data: { items: this.rows, next_cursor: null } };
    }
    if (method === 'DELETE') {
      this.rows = this.rows.filter((row) => row.id !== id);
      return { status: 204 };
    }
    const storedRow = this.rows.find((row) => row.id === id);
    return storedRow
      ? { status: 200, data: Object.assign(storedRow, fields) }
      : buildError(404, 'not_found');
  }
}

/** Stores and returns records. It has no business rules and ignores filters. */
class InMemoryServer {
  me = buildMe();
  requests: FakeRequest[] = [];
  /** The routes of the writes that took effect, replays excluded. */
  appliedWrites: string[] = [];
  private collections = new Map<string, unknown>();
  private handlers = new Map<string, Handler>();
  private idempotencyKeys = new Set<unknown>();

  get transactions() {
    return this.getCollection<TransactionRead>('transactions');
  }

  get shortcuts() {
    return this.getCollection<ShortcutRead>('shortcuts');
  }

  get members() {
    return this.getCollection<MemberRead>('members');
  }

  /** Return the collection that serves /name and /name/:id. */
  getCollection<Row extends { id: string | number }>(name: string) {
    const collection = this.collections.get(name) ?? new Collection<Row>();
    this.collections.set(name, collection);
    return collection as Collection<Row>;
  }

  /** Override one route, such as "POST /auth/code", or every route with "*". */
  setHandler(route: string, handler: Handler) {
    this.handlers.set(route, handler);
  }

  listRequests(route: string) {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  reset() {
    this.me = buildMe();
    this.requests = [];
    this.appliedWrites = [];
    this.collections.clear();
    this.handlers.clear();
    this.idempotencyKeys.clear();
    this.transactions.buildRow = buildTransaction;
  }

  /** An axios adapter. */
  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    const applyDefault = () => this.applyRequest(request);
    const handler =
      this.handlers.get(`${request.method} ${request.path}`) ?? this.handlers.get('*');
    const result = handler ? await handler(request, applyDefault) : applyDefault();
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const data = JSON.parse(JSON.stringify(result.data ?? ''));
    const response = { status: result.status, statusText: '', headers: {}, config, data };
    if (result.status >= 400) {
      throw new AxiosError(`Status ${result.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  private applyRequest(request: FakeRequest): FakeResponse {
    const idempotencyKey = request.headers['Idempotency-Key'];
    if (idempotencyKey && this.idempotencyKeys.has(idempotencyKey)) {
      return { status: 204 };
    }
    if (request.path === '/patients/changes') {
      const patientCount = this.getCollection('patients').rows.length;
      const changes: PatientChanges = {
        revision: 0,
        patient_count: patientCount,
        changed_patients: null,
        deleted_ids: [],
      };
      return { status: 200, data: changes };
    }
    const [, name, id] = request.path.split('/');
    const response =
      request.path === '/me'
        ? this.handleMe(request)
        : this.getCollection(name).handleRequest(request, id);
    if (response && response.status < 400 && request.method !== 'GET') {
      this.appliedWrites.push(`${request.method} ${request.path}`);
      this.idempotencyKeys.add(idempotencyKey);
    }
    return response;
  }

  private handleMe({ body }: FakeRequest): FakeResponse {
    Object.assign(this.me.member, body);
    return { status: 200, data: this.me };
  }
}

export const server = new InMemoryServer();
