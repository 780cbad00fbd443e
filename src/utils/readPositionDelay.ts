import {SECOND_MS} from '@nowish/contract';

const MIN_FIRST_SAVE_DELAY_MS = SECOND_MS;
const SPREAD_PER_ATTENDEE_MS = 5;
/** Every reader of a busy chat saves at this interval. */
export const SAVE_INTERVAL_MS = 10 * SECOND_MS;

/** A chat's readers get a message together, so a random delay keeps them from saving together. */
export function getFirstSaveDelayMs(goingCount: number): number {
  const spreadMs = Math.min(SAVE_INTERVAL_MS, goingCount * SPREAD_PER_ATTENDEE_MS);
  return MIN_FIRST_SAVE_DELAY_MS + Math.random() * spreadMs;
}
