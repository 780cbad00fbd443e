import type {RootState} from '../rootReducer';

export function selectIsOffline(state: RootState): boolean {
  return state.connectivity.isOffline;
}

export function selectLastResponseAtMs(state: RootState): number | null {
  return state.connectivity.lastResponseAtMs;
}
