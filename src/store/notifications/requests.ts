import {endpoints} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export interface NotificationPageArgs {
  /** The slice's `changeNumber` when the request starts. Later events outrank its response. */
  changeNumber: number;
  /** Without it, the response replaces all that the device holds. */
  cursor?: string;
}

export const fetchNotifications = createRequest(
  'notifications/fetch',
  ({apiClient}, {cursor}: NotificationPageArgs) =>
    apiClient.request(endpoints.listNotifications, cursor ? {cursor} : {includeActive: true}),
);
