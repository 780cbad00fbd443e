import {z} from 'zod';
import {LIMITS} from '../limits';
import {categorySchema} from './category';
import {
  coordinatesSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchAreaQuerySchema,
  timestampSchema,
} from './common';
import {messageSchema} from './messages';
import {userSummarySchema} from './users';

const planStatusSchema = z.enum(['open', 'full', 'started', 'ended', 'cancelled']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

const rsvpStateSchema = z.enum(['going', 'left', 'removed']);
export type RsvpState = z.infer<typeof rsvpStateSchema>;

export const ARRIVAL_STATUSES = ['on_my_way', 'running_late', 'arrived'] as const;
export const arrivalStatusSchema = z.enum(ARRIVAL_STATUSES);
export type ArrivalStatus = z.infer<typeof arrivalStatusSchema>;

export const AUDIENCES = ['public', 'approval', 'invite'] as const;
export const audienceSchema = z.enum(AUDIENCES);
export type Audience = z.infer<typeof audienceSchema>;

const planAccessLevelSchema = z.enum(['summary', 'full']);
export type PlanAccessLevel = z.infer<typeof planAccessLevelSchema>;

export const attendeeSchema = userSummarySchema.extend({guestCount: z.int()});
export type Attendee = z.infer<typeof attendeeSchema>;

const groupOfferSchema = z.object({
  groupId: idSchema.nullable().describe('Null until an attendee has accepted and named the group'),
  groupName: z.string().nullable(),
  isAccepted: z.boolean().describe('The caller is a member of that group'),
});
export type GroupOffer = z.infer<typeof groupOfferSchema>;

const planViewerFieldsSchema = z.object({
  rsvpState: rsvpStateSchema.nullable(),
  guestCount: z.int().describe('The guests of the caller'),
  isInvited: z.boolean().describe('Through the group of the plan, or through previousPlanId'),
  hasCapacityAlert: z.boolean(),
  hasJoinRequest: z.boolean(),
  joinRequestCount: z.int().describe('0 unless the caller is the host'),
  canBecomePublic: z.boolean().describe('The caller is the host, and nobody else has ever joined'),
  groupId: idSchema.nullable().describe('Null unless the caller is a member of the group'),
  groupName: z.string().nullable(),
  groupOffer: groupOfferSchema
    .nullable()
    .describe('Set if the caller can keep the attendees as a group once the plan has ended'),
  previousPlanId: idSchema.nullable().describe('Null unless the caller is going or invited'),
  hasSuccessor: z.boolean().describe('False unless the caller is going or invited'),
  pinnedMessage: messageSchema.nullable().describe('Null unless the caller is going'),
});
export type PlanViewerFields = z.infer<typeof planViewerFieldsSchema>;

/** The values for a viewer who has no RSVP, invitation, request or alert. */
export const OUTSIDER_FIELDS: PlanViewerFields = {
  rsvpState: null,
  guestCount: 0,
  isInvited: false,
  hasCapacityAlert: false,
  hasJoinRequest: false,
  joinRequestCount: 0,
  canBecomePublic: false,
  groupId: null,
  groupName: null,
  groupOffer: null,
  previousPlanId: null,
  hasSuccessor: false,
  pinnedMessage: null,
};

export const planSchema = z.object({
  id: idSchema,
  hostId: idSchema.nullable(),
  host: userSummarySchema.nullable(),
  pitch: z.string().describe('Empty once erased or removed by a moderator'),
  details: z.string().nullable(),
  category: categorySchema,
  audience: audienceSchema,
  accessLevel: planAccessLevelSchema,
  place: coordinatesSchema
    .extend({name: z.string(), geohash: z.string(), isApproximate: z.boolean()})
    .describe('With summary access, the centre of the geohash-6 cell and the name of its area'),
  startAt: timestampSchema,
  timeZone: z.string(),
  utcOffsetMin: z.int().describe('The offset of timeZone at startAt'),
  durationMin: z.int(),
  capacity: z.int().nullable(),
  minimumCount: z.int().nullable(),
  maxGuestCount: z.int(),
  isWeekly: z.boolean(),
  coverUrl: z.string().nullable(),
  status: planStatusSchema,
  goingCount: z.int().describe('Attendees and their guests'),
  attendees: z.array(attendeeSchema).describe('With summary access, only the host'),
  ...planViewerFieldsSchema.shape,
  distanceKm: z.number().nullable(),
  version: z
    .int()
    .describe('Increases with every change, so that a client can discard a stale copy'),
  cancelledAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** The response of every call that returns a single plan. */
export const planDetailSchema = planSchema.extend({
  arrivalStatuses: z
    .record(z.string(), arrivalStatusSchema)
    .describe('By user id; empty unless the caller is going'),
});
export type PlanDetail = z.infer<typeof planDetailSchema>;

export const trustSignalsSchema = z.object({
  joinedMonth: z.string().describe('YYYY-MM'),
  hostedCount: z.int().describe('Ended plans that this user hosted'),
  attendedCount: z.int().describe('Ended plans of other hosts that this user was going to'),
  sharedPlanCount: z.int().describe('Ended plans that both this user and the caller were going to'),
});
export type TrustSignals = z.infer<typeof trustSignalsSchema>;

export const joinRequestSchema = trustSignalsSchema.extend({
  user: userSummarySchema,
  note: z.string().nullable(),
  guestCount: z.int(),
  createdAt: timestampSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const planPinSchema = coordinatesSchema.extend({
  id: idSchema,
  category: categorySchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  goingCount: z.int(),
  capacity: z.int().nullable(),
  version: z.int(),
  isPlaceHidden: z.boolean().describe('The position is the centre of the geohash-6 cell'),
});
export type PlanPin = z.infer<typeof planPinSchema>;

export const planFilterQuerySchema = searchAreaQuerySchema.extend({
  category: categorySchema.optional(),
  includeFull: queryBooleanSchema.default(false),
  startsFrom: timestampSchema.optional().describe('Inclusive lower bound of startAt'),
  startsBefore: timestampSchema.optional().describe('Exclusive upper bound of startAt'),
});
export type PlanFilterQuery = z.infer<typeof planFilterQuerySchema>;

export const nearbyPlansQuerySchema = planFilterQuerySchema.extend(pageQuerySchema.shape);
export type NearbyPlansQuery = z.infer<typeof nearbyPlansQuerySchema>;

export const planIdsSchema = z.array(idSchema).max(LIMITS.planIdBatchSize);

export const planBatchQuerySchema = z.object({
  ids: z
    .string()
    .describe('Comma-separated plan ids')
    .transform(ids => ids.split(','))
    .pipe(planIdsSchema),
});

export const ownPlansQuerySchema = pageQuerySchema.extend({
  role: z
    .enum(['hosting', 'going', 'waiting'])
    .optional()
    .describe(
      'waiting: live plans with a join request or a capacity alert; default: the other two',
    ),
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('upcoming: live plans, soonest first; otherwise latest first'),
});
export type OwnPlansQuery = z.infer<typeof ownPlansQuerySchema>;
