import type {UserSummary} from '@nowish/contract';
import type {RootState} from '../rootReducer';

/** Returns null for a deleted account, whose id is null. */
export function selectUser(state: RootState, userId: string | null): UserSummary | null {
  return (userId && state.users.byId[userId]) || null;
}

export function selectUsers(state: RootState, userIds: readonly string[]): UserSummary[] {
  return userIds.flatMap(userId => state.users.byId[userId] ?? []);
}
