import {planDetailSchema} from '@nowish/contract';
import {z} from 'zod';

/** A normalised plan. Its status and distance depend on the time and the viewer's position, so they are derived. */
export const storedPlanSchema = planDetailSchema
  .omit({host: true, attendees: true, status: true, distanceKm: true})
  .extend({attendeeIds: z.array(z.string())});
export type StoredPlan = z.infer<typeof storedPlanSchema>;
