import {endpoints, type NotificationPage, type NotificationsQuery} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class PushService {
  constructor(private readonly apiClient: ApiClient) {}

  setPushToken(token: string): Promise<void> {
    return this.apiClient.request(endpoints.setPushToken, {body: {token}});
  }

  listNotifications(query: Partial<NotificationsQuery>): Promise<NotificationPage> {
    return this.apiClient.request(endpoints.listNotifications, {query});
  }

  markNotificationsRead(notificationIds?: string[]): Promise<void> {
    return this.apiClient.request(endpoints.markNotificationsRead, {body: {notificationIds}});
  }
}
