let lastTimestamp = 0;

/** Return the time in epoch milliseconds, strictly greater than every earlier result. */
export function getNextTimestamp(): number {
  lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
  return lastTimestamp;
}

/** Keep later timestamps above a stored one, even if the phone's clock was set back. */
export function advanceTimestamp(storedTimestamp: number): void {
  lastTimestamp = Math.max(lastTimestamp, storedTimestamp);
}

/** Server data, and when its request started. It contains every write acknowledged before then. */
export interface Snapshot<Value> {
  value: Value;
  requestedAt: number;
}

/** Every query over which the queue is laid must fetch through this function. */
export async function fetchSnapshot<Value>(
  fetchValue: () => Promise<Value>,
): Promise<Snapshot<Value>> {
  const requestedAt = getNextTimestamp();
  return { value: await fetchValue(), requestedAt };
}

/** Return requestedAt of a query's data. For an infinite query, that of its first, oldest page. */
export function getRequestedAt(queryData: unknown): number | undefined {
  const data = queryData as { requestedAt?: number; pages?: Snapshot<unknown>[] } | undefined;
  return data?.pages?.[0]?.requestedAt ?? data?.requestedAt;
}
