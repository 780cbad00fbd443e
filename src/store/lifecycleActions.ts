import {RESYNC_SCOPES, type CurrentUser, type ResyncScope} from '@nowish/contract';
import {createAction} from '@reduxjs/toolkit';

/** Merges validated stored state, keyed by slice name, into the store. */
export const stateRestored = createAction<Record<string, object>>('lifecycle/stateRestored');

export const sessionStarted = createAction<CurrentUser>('lifecycle/sessionStarted');

/** Resets every slice that is not per-device. */
export const accountCleared = createAction('lifecycle/accountCleared');

/** Server events may have been missed, so each feature refetches what it holds of `scopes`. */
export const resyncRequested = createAction(
  'lifecycle/resyncRequested',
  (scopes: readonly ResyncScope[] = RESYNC_SCOPES) => ({payload: scopes}),
);
