import { focusManager, onlineManager } from '@tanstack/react-query';

import { getBackoffDelay } from './retryPolicy';

interface SerialWorkerOptions<Item> {
  /** Subscribes to changes that may make findNextItem return an item. */
  subscribe: (listener: () => void) => () => void;
  findNextItem: () => Item | undefined;
  /** A rejection retries after a backoff delay. signal aborts when the worker stops. */
  processItem: (item: Item, signal: AbortSignal) => Promise<void>;
}

/** Process items one at a time while online. Returns a function that stops the worker. */
export function startSerialWorker<Item>(options: SerialWorkerOptions<Item>): () => void {
  const controller = new AbortController();
  let isProcessing = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;

  async function processNextItem(): Promise<void> {
    if (isProcessing || retryTimer || controller.signal.aborted || !onlineManager.isOnline()) {
      return;
    }
    const item = options.findNextItem();
    if (!item) {
      return;
    }
    isProcessing = true;
    try {
      await options.processItem(item, controller.signal);
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!controller.signal.aborted) {
        retryTimer = setTimeout(resumeProcessing, getBackoffDelay(failureCount));
      }
    }
    isProcessing = false;
    void processNextItem();
  }

  function cancelRetryTimer(): void {
    if (retryTimer) {
      clearTimeout(retryTimer);
      retryTimer = null;
    }
  }

  function resumeProcessing(): void {
    cancelRetryTimer();
    void processNextItem();
  }

  const unsubscribers = [
    options.subscribe(processNextItem),
    onlineManager.subscribe(resumeProcessing),
    focusManager.subscribe(resumeProcessing),
  ];
  resumeProcessing();

  return () => {
    controller.abort();
    cancelRetryTimer();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
