import {setTimeout as sleep} from 'node:timers/promises';
import {splitIntoChunks} from '../collections';

const CHUNK_SIZE = 100;
const MAX_CHUNK_INTERVAL_MS = 20;
const MAX_DURATION_MS = 800;

/** Calls `sendChunk` for chunks of `recipients` within a second, so that requests run between them. */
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
