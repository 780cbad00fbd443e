import {isNotificationListed, LIMITS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {getReadKey} from './readKeys';
import type {StoredNotification} from './slice';

const NO_ITEMS: StoredNotification[] = [];

function selectStoredItems(state: RootState): StoredNotification[] {
  return state.notifications.items ?? NO_ITEMS;
}

export function selectNotificationChangeNumber(state: RootState): number {
  return state.notifications.changeNumber;
}

/** The notifications that the user has read on this device, and the server holds as unread. */
export const selectUnsyncedReadIds = createSelector(
  [selectStoredItems, (state: RootState) => state.notifications.readKeys],
  (items, readKeys) =>
    items.filter(item => !item.isRead && readKeys.includes(getReadKey(item))).map(item => item.id),
  STABLE_RESULT_OPTIONS,
);

export const selectUnacknowledgedIds = createSelector(
  [selectStoredItems],
  items =>
    items
      .filter(item => item.isPresented && !item.isAcknowledged)
      .slice(0, LIMITS.pageSize.max)
      .map(item => item.id),
  STABLE_RESULT_OPTIONS,
);

/** Newest first, with this device's reads applied. */
export const selectNotifications = createSelector(
  [selectStoredItems, selectUnsyncedReadIds],
  (items, readIds) =>
    items.map(item =>
      readIds.includes(item.id) ? {...item, isRead: true, isActive: false} : item,
    ),
);

export const selectListedNotifications = createSelector(
  [selectNotifications],
  items => items.filter(isNotificationListed),
  STABLE_RESULT_OPTIONS,
);

export const selectUnreadNotificationCount = createSelector(
  [selectStoredItems, selectUnsyncedReadIds, (state: RootState) => state.notifications.unreadCount],
  (items, readIds, unreadCount) =>
    Math.max(
      0,
      unreadCount -
        items.filter(item => isNotificationListed(item) && readIds.includes(item.id)).length,
    ),
);
