import {z} from 'zod';
import {CATEGORIES, categorySchema} from './category';
import {coordinatesSchema, timestampSchema} from './common';

/** In a response, `lat` and `lng` are the centre of the position's geohash-5 cell. */
export const availabilitySchema = coordinatesSchema.extend({
  categories: z.array(categorySchema).min(1).max(CATEGORIES.length),
  endsAt: timestampSchema,
});
export type Availability = z.infer<typeof availabilitySchema>;

export const availabilityCountsSchema = z.object({
  totalCount: z.int(),
  categoryCounts: z.record(categorySchema, z.int()),
});
export type AvailabilityCounts = z.infer<typeof availabilityCountsSchema>;
