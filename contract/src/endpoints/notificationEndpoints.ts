import {z} from 'zod';
import {opaqueStringSchema} from '../schemas/common';
import {
  notificationIdsSchema,
  notificationPageSchema,
  notificationsQuerySchema,
} from '../schemas/notifications';
import type {EndpointGroup} from './endpoint';

export const notificationEndpoints = {
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Store the push token of this session',
    access: 'member',
    status: 204,
    body: z.object({token: opaqueStringSchema}),
  },
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'List notifications, newest first',
    access: 'member',
    query: notificationsQuerySchema,
    response: notificationPageSchema,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark the given notifications as read, or all of them',
    access: 'member',
    status: 204,
    body: notificationIdsSchema.partial(),
  },
} as const satisfies EndpointGroup;
