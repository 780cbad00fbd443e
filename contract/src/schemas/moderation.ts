import {z} from 'zod';
import {LIMITS} from '../limits';
import {idSchema, opaqueStringSchema, timestampSchema} from './common';
import {userNameSchema} from './people';
import {createTextSchema} from './text';

const reportTargetTypeSchema = z.enum(['user', 'plan', 'message']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportCreationSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: createTextSchema(LIMITS.reportReason, 'validation.reportReasonLength', {
    isMultiline: true,
  }),
  invitationToken: opaqueStringSchema
    .optional()
    .describe('Lets the holder of an invitation link report what it shows, without joining'),
});
export type ReportCreation = z.infer<typeof reportCreationSchema>;

const snapshotEntrySchema = z.object({
  contentType: z.enum(['displayName', 'bio', 'pitch', 'placeName', 'message']),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type SnapshotEntry = z.infer<typeof snapshotEntrySchema>;

export const reportSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: z.string(),
  reporter: userNameSchema.nullable(),
  targetUser: userNameSchema
    .nullable()
    .describe('The reported user, or the author of the reported content'),
  snapshot: z.array(snapshotEntrySchema).describe('The target as it was when reported'),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportActionSchema = z.enum(['dismiss', 'remove_content', 'suspend']);
export type ReportAction = z.infer<typeof reportActionSchema>;

export const moderationLogEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    ...reportActionSchema.options,
    'lift_suspension',
    'appoint_moderator',
    'revoke_moderator',
  ]),
  moderator: userNameSchema
    .nullable()
    .describe('Null for an operator command or a deleted account'),
  targetType: reportTargetTypeSchema,
  targetUser: userNameSchema.nullable(),
  createdAt: timestampSchema,
});
export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
