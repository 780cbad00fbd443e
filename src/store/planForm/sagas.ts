import {put, select, takeEvery} from 'typed-redux-saga';
import type {Saga} from '../sagaEffects';
import {selectDraft, selectIsDraftPosted} from './selectors';
import {draftReset, planFormOpened} from './slice';

function* prepareDraft(draftKey: string): Saga {
  const draft = yield* select(selectDraft, draftKey);
  // Reusing the clientId of a posted draft would overwrite that plan with the next one.
  if (!draft || (yield* select(selectIsDraftPosted, draft))) yield* put(draftReset(draftKey));
}

export function* planFormSaga(): Saga {
  yield* takeEvery(planFormOpened.match, ({payload}) => prepareDraft(payload));
}
