import {z} from 'zod';
import {LIMITS} from '../limits';
import {categorySchema} from './category';
import {idSchema, pageQuerySchema, searchAreaQuerySchema, timestampSchema} from './common';
import {planSchema, trustSignalsSchema} from './plans';
import {createTextSchema} from './text';
import {userSummarySchema} from './users';

export const profileSchema = userSummarySchema.extend({
  bio: z.string().nullable(),
  upcomingPlans: z.array(planSchema),
  ...trustSignalsSchema.shape,
});
export type Profile = z.infer<typeof profileSchema>;

export const nearbyPersonSchema = userSummarySchema.extend({
  planId: idSchema,
  planPitch: z.string(),
  planCategory: categorySchema,
});
export type NearbyPerson = z.infer<typeof nearbyPersonSchema>;

/** A name without a photo, for lists that may include users whom a block hides. */
export const userNameSchema = userSummarySchema.omit({photoUrl: true});
export type UserName = z.infer<typeof userNameSchema>;

export const recentPersonSchema = userSummarySchema.extend({
  role: z.enum(['host', 'attendee', 'requester']).describe('In the latest shared plan'),
  planPitch: z.string().nullable().describe('Null if the caller no longer has access to that plan'),
  sharedAt: timestampSchema.describe('The start of that plan, or when the caller stopped going'),
});
export type RecentPerson = z.infer<typeof recentPersonSchema>;

export const peopleSearchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(LIMITS.peopleQuery, 'validation.peopleQueryLength'),
});
export type PeopleSearchQuery = z.infer<typeof peopleSearchQuerySchema>;

export const nearbyPeopleQuerySchema = searchAreaQuerySchema.extend(pageQuerySchema.shape);
export type NearbyPeopleQuery = z.infer<typeof nearbyPeopleQuerySchema>;
