import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  timestampSchema,
} from './common';

const notificationTypeSchema = z.enum([
  'plan_joined',
  'attendee_left',
  'chat_message',
  'plan_cancelled',
  'plan_updated',
  'removed_from_plan',
  'plan_reminder',
  'capacity_available',
  'nearby_plan',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  type: notificationTypeSchema,
  planId: idSchema,
  title: z.string(),
  body: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationsQuerySchema = pageQuerySchema.extend({
  unacknowledged: queryBooleanSchema
    .default(false)
    .describe('Only those that no device has acknowledged and that are not obsolete'),
});
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const notificationIdsSchema = z.object({
  notificationIds: z.array(idSchema).max(LIMITS.pageSize.max),
});
