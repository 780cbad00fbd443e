import type {CurrentUser, UserSummary} from '@nowish/contract';
import {shallowEqual} from 'react-redux';
import {selectCurrentUser} from '../store/session/selectors';
import {selectUser, selectUsers} from '../store/users/selectors';
import {useAppSelector} from './useStore';

/** For the screens of a signed-in user, which unmount when the account is cleared. */
export function useCurrentUser(): CurrentUser {
  const user = useAppSelector(selectCurrentUser);
  if (!user) throw new Error('useCurrentUser requires a session, but session.user is null');
  return user;
}

export function useUser(userId: string | null): UserSummary | null {
  return useAppSelector(state => selectUser(state, userId));
}

export function useUsers(userIds: readonly string[]): UserSummary[] {
  return useAppSelector(state => selectUsers(state, userIds), shallowEqual);
}
