import type {Saga} from '../sagaEffects';

export function* notificationSyncSaga(): Saga {}
