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
  'join_requested',
  'join_approved',
  'removed_from_plan',
  'plan_updated',
  'plan_cancelled',
  'plan_reminder',
  'plan_invitation',
  'plan_link_reset',
  'minimum_reached',
  'minimum_lost',
  'minimum_not_reached',
  'series_stopped',
  'chat_message',
  'message_pinned',
  'group_invitation',
  'group_member_joined',
  'group_link_reset',
  'capacity_available',
  'nearby_plan',
  'availability_match',
  'plan_removed',
  'message_removed',
  'profile_reset',
  'group_name_reset',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const notificationChannelSchema = z.enum(['plans', 'chat', 'reminders', 'alerts']);
export type NotificationChannel = z.infer<typeof notificationChannelSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  collapseId: idSchema.describe('Replaces the notification with the same value'),
  type: notificationTypeSchema,
  planId: idSchema.nullable(),
  groupId: idSchema.nullable(),
  title: z.string(),
  body: z.string(),
  url: z.string().describe('The deep link that a tap opens'),
  channel: notificationChannelSchema,
  isRead: z.boolean(),
  isActive: z.boolean().describe('Unread and not obsolete, so it may be in a notification tray'),
  isSilent: z.boolean().describe('A quick repeat, which updates the tray without an alert'),
  isAcknowledged: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationsQuerySchema = pageQuerySchema.extend({
  unacknowledged: queryBooleanSchema
    .default(false)
    .describe('Only the active ones that no device has acknowledged, chat messages included'),
  includeActive: queryBooleanSchema.default(false).describe('Adds `activeItems`'),
});
export type NotificationsQuery = z.infer<typeof notificationsQuerySchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
  activeItems: z
    .array(notificationSchema)
    .optional()
    .describe('What a notification tray may hold, chat messages included'),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const notificationIdsSchema = z.object({
  notificationIds: z.array(idSchema).max(LIMITS.pageSize.max),
});
