import {createAction} from '@reduxjs/toolkit';
import type {ReadOptions} from './StateStorage';

/** Stored state could not be read, even after retries. The app waits for `stateReadRequested`. */
export const stateReadFailed = createAction('persistence/stateReadFailed');
export const stateReadRequested = createAction<ReadOptions>('persistence/stateReadRequested');
