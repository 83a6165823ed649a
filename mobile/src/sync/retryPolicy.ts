import { getErrorResponse, getHttpStatus } from '@/api/errors';
import type { ErrorResponse } from '@/api/generated/api.schemas';

const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];
const MAX_CONSECUTIVE_SERVER_ERRORS = 5;
const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not all retry at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Decides whether a queued item whose request failed is retried or rejected. */
export class RetryPolicy {
  private serverErrors = { itemId: '', count: 0 };

  /** Return the reason for rejecting the item, or null if it must be retried. */
  classifyFailure(itemId: string, error: unknown): ErrorResponse | null {
    const status = getHttpStatus(error);
    const previousCount = this.serverErrors.itemId === itemId ? this.serverErrors.count : 0;
    this.serverErrors = { itemId, count: 0 };
    if (status === null || TRANSIENT_STATUSES.includes(status)) {
      return null;
    }
    if (status >= 500 && previousCount + 1 < MAX_CONSECUTIVE_SERVER_ERRORS) {
      this.serverErrors.count = previousCount + 1;
      return null;
    }
    return getErrorResponse(error) ?? { code: 'internal_error', message: `HTTP status ${status}` };
  }
}
