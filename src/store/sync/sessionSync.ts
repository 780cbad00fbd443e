import type {Saga} from '../sagaEffects';

export function* sessionSyncSaga(): Saga {}
