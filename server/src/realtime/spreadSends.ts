import {setTimeout as sleep} from 'node:timers/promises';
import {splitIntoChunks} from '../collections';

const CHUNK_SIZE = 100;
const MAX_CHUNK_INTERVAL_MS = 25;
// A change waits for at most two batches, and must reach an open map within 3 seconds.
const MAX_DURATION_MS = 1250;

/** Calls `sendChunk` for chunks of `recipients` within `MAX_DURATION_MS`, so that requests run between them. */
export async function spreadSends<Recipient>(
  recipients: readonly Recipient[],
  sendChunk: (chunk: Recipient[]) => void,
): Promise<void> {
  const chunks = splitIntoChunks(recipients, CHUNK_SIZE);
  const intervalMs = Math.min(MAX_CHUNK_INTERVAL_MS, MAX_DURATION_MS / chunks.length);
  const startMs = performance.now();
  for (const [index, chunk] of chunks.entries()) {
    if (index > 0) await sleep(Math.max(0, startMs + index * intervalMs - performance.now()));
    sendChunk(chunk);
  }
}
