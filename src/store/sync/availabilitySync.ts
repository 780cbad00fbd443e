import type {Saga} from '../sagaEffects';

export function* availabilitySyncSaga(): Saga {}
