import {z} from 'zod';
import {LIMITS} from '../limits';
import {idSchema, timestampSchema} from './common';
import {invitationTokenSchema} from './invitations';
import {userNameSchema} from './people';
import {createTextSchema} from './text';

const reportTargetTypeSchema = z.enum(['user', 'plan', 'message', 'group']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportCreationSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema.optional().describe('Defaults to the plan or the group of invitationToken'),
  reason: createTextSchema(LIMITS.reportReason, 'validation.reportReasonLength', {
    isMultiline: true,
  }),
  invitationToken: invitationTokenSchema
    .nullish()
    .describe('Lets the holder of an invitation link report what it shows, without joining'),
});
export type ReportCreation = z.infer<typeof reportCreationSchema>;

export const EVIDENCE_SOURCE_TYPES = ['profile', 'plan', 'group', 'joinNote', 'message'] as const;
const evidenceSourceTypeSchema = z.enum(EVIDENCE_SOURCE_TYPES);
export type EvidenceSourceType = z.infer<typeof evidenceSourceTypeSchema>;

const evidenceCountsSchema = z.partialRecord(evidenceSourceTypeSchema, z.int());
export type EvidenceCounts = z.infer<typeof evidenceCountsSchema>;

export const evidenceEntrySchema = z.object({
  id: z.string(),
  contentType: z.enum([
    'displayName',
    'bio',
    'pitch',
    'details',
    'placeName',
    'groupName',
    'joinNote',
    'message',
  ]),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  createdAt: timestampSchema.nullable().describe('When the message, note or plan was written'),
});
export type EvidenceEntry = z.infer<typeof evidenceEntrySchema>;

export const reportParamsSchema = z.object({reportId: idSchema});

export const reportSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: z.string().describe('Each reason that the reporter gave, separated by a blank line'),
  reporter: userNameSchema.nullable(),
  targetUser: userNameSchema
    .nullable()
    .describe('The reported user, or the author of the reported content'),
  isTargetUserSuspended: z.boolean(),
  snapshot: z.array(evidenceEntrySchema).describe('The first entries of the evidence'),
  evidenceEntryCount: z.int(),
  evidenceCounts: evidenceCountsSchema.describe('The number of reported items of each type'),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

const reportActionSchema = z.enum(['dismiss', 'remove_content', 'suspend']);
export type ReportAction = z.infer<typeof reportActionSchema>;

export const reportResolutionSchema = z.object({
  action: reportActionSchema,
  retainedSourceTypes: z
    .array(evidenceSourceTypeSchema)
    .max(EVIDENCE_SOURCE_TYPES.length)
    .optional()
    .describe('The types of reported content that the action leaves in place'),
});
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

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
  removedCounts: evidenceCountsSchema,
  report: z
    .object({id: idSchema, reason: z.string(), excerpt: z.string().nullable()})
    .nullable()
    .describe(
      'Null for an operator command, after erasure, and for the moderator whom it concerns',
    ),
  createdAt: timestampSchema,
});
export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
