import {all} from 'typed-redux-saga';
import type {Saga} from '../sagaEffects';

export function* planFormSaga(): Saga {
  yield* all([]);
}
