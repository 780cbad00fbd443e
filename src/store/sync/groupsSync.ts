import type {Saga} from '../sagaEffects';

export function* groupsSyncSaga(): Saga {}
