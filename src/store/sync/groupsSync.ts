import {SECOND_MS} from '@nowish/contract';
import {put, throttle} from 'typed-redux-saga';
import {api} from '../requests/api';
import {queryInvalidated} from '../requests/slice';
import type {Saga} from '../sagaEffects';
import {getServerEventAction} from './serverEvents';

// Keeps a member who changes a group repeatedly from using up the read limit of the others.
const REFETCH_INTERVAL_MS = 3 * SECOND_MS;
const GROUP_QUERIES = [api.listOwnGroups, api.getGroup, api.listGroupMembers, api.listGroupPlans];

/** Only a screen that shows a group refetches. */
export function* groupsSyncSaga(): Saga {
  yield* throttle(REFETCH_INTERVAL_MS, getServerEventAction('group_changed').type, function* () {
    for (const {name} of GROUP_QUERIES) yield* put(queryInvalidated(name));
  });
}
