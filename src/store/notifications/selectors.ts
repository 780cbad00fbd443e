import type {RootState} from '../rootReducer';

export function selectUnreadNotificationCount(state: RootState): number {
  return state.notifications.unreadCount;
}
