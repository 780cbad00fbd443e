import {z} from 'zod';
import {LIMITS, type Range} from '../limits';
import {withMessage, type ValidationMessageKey} from '../validationMessages';
import {categorySchema} from './category';
import {coordinatesSchema, idSchema, opaqueStringSchema, timestampSchema} from './common';
import {audienceSchema} from './plans';
import {createTextSchema} from './text';

function createIntegerSchema({min, max}: Range, messageKey: ValidationMessageKey): z.ZodInt {
  const issue = withMessage(messageKey);
  return z.int(issue).min(min, issue).max(max, issue);
}

/** Reads null, like an omitted field, as `defaultValue`. */
function withDefault<Value>(
  schema: z.ZodType<Value, Value>,
  defaultValue: NoInfer<Value>,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<typeof schema>>,
  z.ZodTransform<Awaited<Value>, Value | null | undefined>
> {
  return schema.nullish().transform(value => value ?? defaultValue);
}

export const pitchSchema = createTextSchema(LIMITS.pitch, 'validation.pitchLength');
export const placeNameSchema = createTextSchema(LIMITS.placeName, 'validation.placeNameLength');
export const detailsSchema = createTextSchema(LIMITS.details, 'validation.detailsLength', {
  isMultiline: true,
});
export const joinNoteSchema = createTextSchema(LIMITS.joinNote, 'validation.joinNoteLength');
const guestCountSchema = createIntegerSchema(
  {min: 0, max: LIMITS.guestCount.hostMax},
  'validation.guestCountLimit',
);

const planPlaceInputSchema = coordinatesSchema.extend({
  name: placeNameSchema,
  isApproximate: z.boolean().nullish().transform(Boolean),
});
export type PlanPlaceInput = z.infer<typeof planPlaceInputSchema>;

// The allowed range of startAt depends on the clock: see isStartTimeAllowed.
const planFields = {
  pitch: pitchSchema,
  details: detailsSchema.nullable().overwrite(details => details || null),
  category: categorySchema,
  audience: audienceSchema,
  place: planPlaceInputSchema,
  startAt: timestampSchema,
  durationMin: createIntegerSchema(LIMITS.durationMin, 'validation.durationRange'),
  capacity: createIntegerSchema(LIMITS.capacity, 'validation.capacityRange').nullable(),
  minimumCount: createIntegerSchema(LIMITS.minimumCount, 'validation.minimumCountRange').nullable(),
  maxGuestCount: createIntegerSchema(
    {min: 0, max: LIMITS.guestCount.attendeeMax},
    'validation.maxGuestCountRange',
  ),
  guestCount: guestCountSchema.describe('The guests of the host'),
  isWeekly: z.boolean(),
  coverUrl: opaqueStringSchema.nullable(),
  groupId: idSchema.nullable().describe('Cannot change after posting'),
  previousPlanId: idSchema.nullable().describe('Cannot change after posting'),
};

export const planCreationSchema = z.object({
  ...planFields,
  clientId: idSchema,
  details: planFields.details.default(null),
  audience: withDefault(planFields.audience, 'public'),
  durationMin: withDefault(planFields.durationMin, LIMITS.durationMin.default),
  capacity: planFields.capacity.default(null),
  minimumCount: planFields.minimumCount.default(null),
  maxGuestCount: withDefault(planFields.maxGuestCount, 0),
  guestCount: withDefault(planFields.guestCount, 0),
  isWeekly: withDefault(planFields.isWeekly, false),
  coverUrl: planFields.coverUrl.default(null),
  groupId: planFields.groupId.default(null),
  previousPlanId: planFields.previousPlanId.default(null),
});
export type PlanCreation = z.infer<typeof planCreationSchema>;

export const planUpdateSchema = z.object(planFields).partial();
export type PlanUpdate = z.infer<typeof planUpdateSchema>;

export const planCancellationSchema = z.object({
  isSeriesEnded: withDefault(z.boolean(), true).describe('False cancels only this week'),
});

export const partySchema = z.object({
  guestCount: guestCountSchema.nullish().describe('Omitting it keeps the current number'),
});
export type Party = z.infer<typeof partySchema>;

export const joinRequestInputSchema = partySchema.extend({note: joinNoteSchema.nullish()});
export type JoinRequestInput = z.infer<typeof joinRequestInputSchema>;
