import type {CurrentUser} from '@nowish/contract';
import type {RootState} from '../rootReducer';

export type SessionPhase = 'restoring' | 'guest' | 'profileSetup' | 'member';

export function selectSessionPhase({session}: RootState): SessionPhase {
  if (session.status === 'restoring') return 'restoring';
  if (session.status !== 'signedIn') return 'guest';
  return session.user?.displayName ? 'member' : 'profileSetup';
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.status === 'expired';
}

export function selectCurrentUser(state: RootState): CurrentUser | null {
  return state.session.user;
}

export function selectCurrentUserId(state: RootState): string | undefined {
  return state.session.user?.id;
}
