import type {Saga} from '../sagaEffects';

export function* chatSyncSaga(): Saga {}
