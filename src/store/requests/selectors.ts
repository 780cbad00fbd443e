import type {RootState} from '../rootReducer';
import {selectSessionPhase} from '../session/selectors';
import type {RequestEntry} from './slice';

export function selectRequestEntry(state: RootState, key: string): RequestEntry | undefined {
  return state.requests.entries[key];
}

/** A member's session starts with a resync, which would repeat any read that is sent before it. */
export function selectIsFirstResyncPending(state: RootState): boolean {
  return selectSessionPhase(state) === 'member' && state.requests.resyncCount === 0;
}

/** Increases whenever the results of the named query become stale. */
export function selectQueryGeneration({requests}: RootState, name: string): number {
  return requests.resyncCount + (requests.invalidationCounts[name] ?? 0);
}
