import type {CurrentUser} from '@nowish/contract';
import type {RootState} from '../rootReducer';

export type SignedInPhase = 'profileSetup' | 'member';
export type SessionPhase = 'restoring' | 'guest' | SignedInPhase;

/** The phase of the stored user, also while their session is expired. */
export function selectSignedInPhase({session}: RootState): SignedInPhase {
  return session.user?.displayName ? 'member' : 'profileSetup';
}

export function selectSessionPhase(state: RootState): SessionPhase {
  const {status} = state.session;
  if (status === 'restoring') return 'restoring';
  return status === 'signedIn' ? selectSignedInPhase(state) : 'guest';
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
