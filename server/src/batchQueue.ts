import {asyncify, cargo} from 'async';

interface BatchQueueOptions<Item> {
  processBatch: (items: Item[]) => void | Promise<void>;
  /** Receives the failure of a batch, which is not retried. */
  onError: (error: unknown, items: Item[]) => void;
  maxBatchSize?: number;
  /** The minimum time between the starts of two batches. */
  intervalMs?: number;
}

export interface BatchQueue<Item> {
  /** `item` must not be an array, which the underlying queue would spread. */
  push(this: void, item: Item): void;
  /** Stops applying `intervalMs`, and resolves when every item pushed so far has been processed. */
  flush(): Promise<void>;
  /** Discards the waiting items, and resolves when the batch in progress has finished. */
  close(): Promise<void>;
}

/** Processes one batch at a time, in order. Items that arrive meanwhile form the next batch. */
export function createBatchQueue<Item>(options: BatchQueueOptions<Item>): BatchQueue<Item> {
  const {processBatch, onError, maxBatchSize, intervalMs} = options;
  let isClosed = false;
  let isFlushing = false;
  let latestPush: Promise<void> = Promise.resolve();

  async function runBatch(items: Item[]): Promise<void> {
    const startMs = performance.now();
    try {
      await processBatch(items);
    } catch (error) {
      onError(error, items);
    }
    if (intervalMs === undefined || isFlushing) return;
    queue.pause();
    setTimeout(() => queue.resume(), Math.max(0, startMs + intervalMs - performance.now())).unref();
  }
  const queue = cargo<Item>(asyncify(runBatch), maxBatchSize);

  return {
    push(item) {
      if (!isClosed) latestPush = queue.push(item);
    },
    flush() {
      isFlushing = true;
      queue.resume();
      return latestPush;
    },
    async close() {
      isClosed = true;
      queue.kill();
      if (!queue.idle()) await queue.drain();
    },
  };
}
