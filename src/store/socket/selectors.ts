import type {RootState} from '../rootReducer';

export function selectIsSocketConnected(state: RootState): boolean {
  return state.socket.isConnected;
}
