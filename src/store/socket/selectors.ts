import type {RootState} from '../rootReducer';

export function selectIsSocketConnected(state: RootState): boolean {
  return state.socket.isConnected;
}

export function selectResumeToken(state: RootState): string | null {
  return state.socket.resumeToken;
}
