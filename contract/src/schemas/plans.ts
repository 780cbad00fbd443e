import {z} from 'zod';
import {LIMITS, type Range} from '../limits';
import {withMessage, type ValidationMessageKey} from '../validationMessages';
import {categorySchema} from './category';
import {
  coordinatesSchema,
  idSchema,
  opaqueStringSchema,
  pageQuerySchema,
  queryBooleanSchema,
  searchAreaQuerySchema,
  timestampSchema,
} from './common';
import {createTextSchema} from './text';
import {userSummarySchema} from './users';

function createIntegerSchema({min, max}: Range, messageKey: ValidationMessageKey): z.ZodInt {
  const issue = withMessage(messageKey);
  return z.int(issue).min(min, issue).max(max, issue);
}

export const pitchSchema = createTextSchema(LIMITS.pitch, 'validation.pitchLength');
export const placeNameSchema = createTextSchema(LIMITS.placeName, 'validation.placeNameLength');
const durationSchema = createIntegerSchema(LIMITS.durationMin, 'validation.durationRange');
const capacitySchema = createIntegerSchema(LIMITS.capacity, 'validation.capacityRange').nullable();

const planStatusSchema = z.enum(['open', 'full', 'started', 'ended', 'cancelled']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

const rsvpStateSchema = z.enum(['going', 'left', 'removed']);
export type RsvpState = z.infer<typeof rsvpStateSchema>;

export const ARRIVAL_STATUSES = ['on_my_way', 'running_late', 'arrived'] as const;
export const arrivalStatusSchema = z.enum(ARRIVAL_STATUSES);
export type ArrivalStatus = z.infer<typeof arrivalStatusSchema>;

export const planSchema = z.object({
  id: idSchema,
  hostId: idSchema.nullable(),
  host: userSummarySchema.nullable(),
  pitch: z.string().describe('Empty once erased or removed by a moderator'),
  category: categorySchema,
  place: coordinatesSchema.extend({
    name: z.string(),
    geohash: z.string(),
    isApproximate: z.boolean(),
  }),
  startAt: timestampSchema,
  timeZone: z.string(),
  durationMin: z.int(),
  capacity: z.int().nullable(),
  coverUrl: z.string().nullable(),
  status: planStatusSchema,
  goingCount: z.int(),
  attendees: z.array(userSummarySchema),
  rsvpState: rsvpStateSchema.nullable(),
  hasCapacityAlert: z.boolean(),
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

export const planPinSchema = coordinatesSchema.extend({
  id: idSchema,
  category: categorySchema,
  endAt: timestampSchema,
});
export type PlanPin = z.infer<typeof planPinSchema>;

const planPlaceInputSchema = coordinatesSchema.extend({
  name: placeNameSchema,
  isApproximate: z.boolean().nullish().transform(Boolean),
});
export type PlanPlaceInput = z.infer<typeof planPlaceInputSchema>;

// The allowed range of startAt depends on the clock: see isStartTimeAllowed.
const planFieldsSchema = z.object({
  pitch: pitchSchema,
  category: categorySchema,
  place: planPlaceInputSchema,
  startAt: timestampSchema,
  durationMin: durationSchema,
  capacity: capacitySchema,
  coverUrl: opaqueStringSchema.nullable(),
});

export const planCreationSchema = planFieldsSchema.extend({
  clientId: idSchema,
  durationMin: durationSchema
    .nullish()
    .transform(durationMin => durationMin ?? LIMITS.durationMin.default),
  capacity: capacitySchema.default(null),
  coverUrl: planFieldsSchema.shape.coverUrl.default(null),
});
export type PlanCreation = z.infer<typeof planCreationSchema>;

export const planUpdateSchema = planFieldsSchema.partial();
export type PlanUpdate = z.infer<typeof planUpdateSchema>;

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
  role: z.enum(['hosting', 'going']).optional(),
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('upcoming: live plans, soonest first; otherwise latest first'),
});
export type OwnPlansQuery = z.infer<typeof ownPlansQuerySchema>;
