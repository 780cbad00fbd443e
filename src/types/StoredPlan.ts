import {planDetailSchema} from '@nowish/contract';
import {z} from 'zod';

/** A normalised plan. Its status and distance depend on the time and the viewer's position, so they are derived. */
export const storedPlanSchema = planDetailSchema
  .omit({host: true, attendees: true, status: true, distanceKm: true})
  .extend({
    attendeeIds: z.array(z.string()),
    /** By attendee id, for those who bring guests. */
    guestCounts: z.record(z.string(), z.int()),
    /** Null in a plan that was stored in format version 1. */
    utcOffsetMin: z.int().nullable(),
  });
export type StoredPlan = z.infer<typeof storedPlanSchema>;
