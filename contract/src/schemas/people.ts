import {z} from 'zod';
import {LIMITS} from '../limits';
import {categorySchema} from './category';
import {idSchema, pageQuerySchema, searchAreaQuerySchema} from './common';
import {planSchema} from './plans';
import {createTextSchema} from './text';
import {userSummarySchema} from './users';

export const profileSchema = userSummarySchema.extend({
  bio: z.string().nullable(),
  upcomingPlans: z.array(planSchema),
  joinedMonth: z.string().describe('YYYY-MM'),
  hostedCount: z.int().describe('Ended plans that this user hosted'),
  attendedCount: z.int().describe('Ended plans of other hosts that this user was going to'),
  sharedPlanCount: z.int().describe('Ended plans that both this user and the caller were going to'),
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

export const peopleSearchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(LIMITS.peopleQuery, 'validation.peopleQueryLength'),
});
export type PeopleSearchQuery = z.infer<typeof peopleSearchQuerySchema>;

export const nearbyPeopleQuerySchema = searchAreaQuerySchema.extend(pageQuerySchema.shape);
export type NearbyPeopleQuery = z.infer<typeof nearbyPeopleQuerySchema>;
