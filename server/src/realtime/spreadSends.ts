import {setTimeout as sleep} from 'node:timers/promises';
import {splitIntoChunks} from '../collections';

const CHUNK_SIZE = 100;
// Fewer chunks take a proportional part of the duration.
const FULL_DURATION_CHUNK_COUNT = 50;
// A change waits for at most two batches, and must arrive within 3 seconds.
const DEFAULT_DURATION_MS = 1250;

/** Calls `sendChunk` for chunks of `recipients` within `maxDurationMs`, so that requests run between them. */
export async function spreadSends<Recipient>(
  recipients: readonly Recipient[],
  sendChunk: (chunk: Recipient[]) => void,
  {
    flushSignal,
    maxDurationMs = DEFAULT_DURATION_MS,
  }: {flushSignal: AbortSignal; maxDurationMs?: number},
): Promise<void> {
  const chunks = splitIntoChunks(recipients, CHUNK_SIZE);
  const intervalMs = maxDurationMs / Math.max(FULL_DURATION_CHUNK_COUNT, chunks.length);
  const startMs = performance.now();
  for (const [index, chunk] of chunks.entries()) {
    if (index > 0 && !flushSignal.aborted)
      await sleep(Math.max(0, startMs + index * intervalMs - performance.now()));
    sendChunk(chunk);
  }
}
