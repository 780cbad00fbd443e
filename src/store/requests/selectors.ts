import type {RootState} from '../rootReducer';
import type {RequestEntry} from './slice';

export function selectRequestEntry(state: RootState, key: string): RequestEntry | undefined {
  return state.requests.entries[key];
}

/** Increases whenever the results of the named query become stale. */
export function selectQueryGeneration({requests}: RootState, name: string): number {
  return requests.resyncCount + (requests.invalidationCounts[name] ?? 0);
}
