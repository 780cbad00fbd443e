import type {RootState} from '../rootReducer';

const NO_IDS: string[] = [];

export const selectCachedPlanIds: (state: RootState) => string[] = () => NO_IDS;
