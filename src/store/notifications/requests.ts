import type {NotificationsQuery} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const fetchNotifications = createRequest(
  'notifications/fetch',
  ({pushService}, query: Partial<NotificationsQuery>) => pushService.listNotifications(query),
);

export const markNotificationsRead = createRequest(
  'notifications/markRead',
  ({pushService}, notificationIds: string[]) => pushService.markNotificationsRead(notificationIds),
);

export const registerPushToken = createRequest(
  'notifications/registerPushToken',
  async ({platform, pushService}) =>
    pushService.setPushToken(await platform.pushGateway.registerToken()),
);
