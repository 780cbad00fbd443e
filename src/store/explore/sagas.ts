import {all} from 'typed-redux-saga';
import type {Saga} from '../sagaEffects';

export function* exploreSaga(): Saga {
  yield* all([]);
}
