import {z} from 'zod';
import {languageSchema} from '../languages';
import {LIMITS} from '../limits';
import {availabilitySchema} from './availability';
import {CATEGORIES, categorySchema} from './category';
import {coordinatesSchema, idSchema, opaqueStringSchema, timestampSchema} from './common';
import {cityIdSchema, citySchema} from './places';
import {createTextSchema} from './text';

export const displayNameSchema = createTextSchema(
  LIMITS.displayName,
  'validation.displayNameLength',
);
export const bioSchema = createTextSchema(LIMITS.bio, 'validation.bioLength', {isMultiline: true});

export const userSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

const notificationSettingsSchema = z.object({
  planJoined: z.boolean(),
  chatMessage: z.boolean(),
  planChanged: z.boolean(),
  planReminder: z.boolean(),
  email: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const nearbyAlertSchema = z.object({
  categories: z.array(categorySchema).min(1).max(CATEGORIES.length),
  radiusKm: z.number().min(LIMITS.filterRadiusKm.min).max(LIMITS.filterRadiusKm.max),
});
export type NearbyAlert = z.infer<typeof nearbyAlertSchema>;

const hourCycleSchema = z.enum(['h12', 'h23']);
export type HourCycle = z.infer<typeof hourCycleSchema>;

export const currentUserSchema = userSummarySchema.extend({
  displayName: z.string().nullable().describe('Null until Profile setup is complete'),
  email: z.string(),
  bio: z.string().nullable(),
  cityId: cityIdSchema.nullable(),
  city: citySchema.nullable(),
  blockedIds: z.array(idSchema),
  notificationSettings: notificationSettingsSchema,
  nearbyAlert: nearbyAlertSchema.nullable(),
  availability: availabilitySchema.nullable().default(null),
  language: languageSchema.describe('The language of notifications and mail'),
  hourCycle: hourCycleSchema.describe('The 12-hour or 24-hour clock of notifications and mail'),
  isHiddenFromPeople: z.boolean(),
  isModerator: z.boolean(),
  waitingReportCount: z.int().default(0).describe('The length of a moderator’s report queue'),
  version: z
    .int()
    .describe('Increases with every change, so that a client can discard a stale copy'),
  createdAt: timestampSchema,
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const currentUserUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    bio: bioSchema.nullable(),
    photoUrl: opaqueStringSchema.nullable(),
    cityId: cityIdSchema.nullable(),
    lastLocation: coordinatesSchema.nullable(),
    notificationSettings: notificationSettingsSchema.partial(),
    nearbyAlert: nearbyAlertSchema.nullable(),
    language: languageSchema,
    hourCycle: hourCycleSchema,
    isHiddenFromPeople: z.boolean(),
  })
  .partial();
export type CurrentUserUpdate = z.infer<typeof currentUserUpdateSchema>;
