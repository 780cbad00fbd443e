import type {RootState} from '../rootReducer';

const NO_IDS: string[] = [];

export const selectCachedSenderIds: (state: RootState) => string[] = () => NO_IDS;
