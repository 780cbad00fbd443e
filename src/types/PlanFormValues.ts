import {audienceSchema, categorySchema, coordinatesSchema, type Category} from '@nowish/contract';
import {z} from 'zod';

const startChoiceSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('relative'), offsetMin: z.int()}),
  z.object({
    type: z.literal('custom'),
    /** A wall-clock time (yyyy-MM-ddTHH:mm) in the time zone of the plan's place. */
    localDateTime: z.iso.datetime({local: true, precision: -1}),
  }),
]);
export type StartChoice = z.infer<typeof startChoiceSchema>;
export type CustomStart = Extract<StartChoice, {type: 'custom'}>;

const placeChoiceSchema = coordinatesSchema.extend({
  /** Null names the pin after the closest indexed place. */
  name: z.string().nullable(),
  isApproximate: z.boolean(),
});
export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

/** The unvalidated content of the plan form. */
export const planFormValuesSchema = z.object({
  pitch: z.string(),
  category: categorySchema,
  place: placeChoiceSchema.nullable(),
  start: startChoiceSchema,
  durationMin: z.int(),
  capacity: z.int().nullable(),
  coverUrl: z.string().nullable(),
  audience: audienceSchema,
  groupId: z.string().nullable(),
  previousPlanId: z.string().nullable(),
  details: z.string(),
  minimumCount: z.int().nullable(),
  maxGuestCount: z.int(),
  guestCount: z.int(),
  isWeekly: z.boolean(),
});
export type PlanFormValues = z.infer<typeof planFormValuesSchema>;
export type CompletePlanFormValues = PlanFormValues & {place: PlaceChoice};

export interface PlanFormSource {
  /** Edits this plan. */
  planId?: string;
  /** Prefills a new plan from this past one. */
  repostPlanId?: string;
  /** Posts to this group. */
  groupId?: string;
  /** Prefills every required field for an availability match in this category. */
  suggestedCategory?: Category;
}
