import type {Saga} from '../sagaEffects';

export function* exploreSyncSaga(): Saga {}
