import {put, select, takeEvery} from 'typed-redux-saga';
import {fetchDevicePosition} from '../location/requests';
import {runRequest} from '../requests/sagas';
import type {Saga} from '../sagaEffects';
import {selectDraft, selectIsDraftPosted} from './selectors';
import {draftReset, planFormOpened} from './slice';

function* prepareForm(draftKey: string): Saga {
  const draft = yield* select(selectDraft, draftKey);
  // Reusing the clientId of a posted draft would overwrite that plan with the next one.
  if (!draft || (yield* select(selectIsDraftPosted, draft))) yield* put(draftReset(draftKey));
  yield* runRequest(fetchDevicePosition, undefined);
}

export function* planFormSaga(): Saga {
  yield* takeEvery(planFormOpened.match, ({payload}) => prepareForm(payload));
}
