import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';
import {
  coordinatesQuerySchema,
  coordinatesSchema,
  createPageSchema,
  pageQuerySchema,
} from './common';
import {createTextSchema} from './text';

const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
const placeQuerySchema = createTextSchema(LIMITS.placeQuery, 'validation.placeQueryLength');

const timeZoneShape = {
  timeZone: z.string(),
  // Optional, because a device stores cities, and release 1.0.0 stored them without it.
  utcOffsetMin: z.int().optional().describe('The current offset, for a client that lacks timeZone'),
};

export const countrySchema = z.object({
  code: z.string(),
  name: z.string(),
  alternateNames: z.array(z.string()).describe('For search only'),
});
export type Country = z.infer<typeof countrySchema>;

/** A GeoNames id. */
export const cityIdSchema = z.string().regex(/^\d{1,9}$/, withMessage('validation.cityId'));

export const citySchema = coordinatesSchema.extend({
  id: cityIdSchema,
  name: z.string(),
  regionName: z.string().nullable(),
  countryCode: z.string(),
  ...timeZoneShape,
});
export type City = z.infer<typeof citySchema>;

export const cityPageSchema = createPageSchema(citySchema).extend({
  correctionRank: z
    .int()
    .describe('For one query, results with a lower rank match it more closely'),
});
export type CityPage = z.infer<typeof cityPageSchema>;

export const placeTypeSchema = z.enum([
  'cafe',
  'bar',
  'pub',
  'nightclub',
  'restaurant',
  'park',
  'square',
  'sports',
  'hostel',
  'hotel',
  'station',
  'beach',
  'viewpoint',
  'landmark',
  'museum',
  'library',
  'cinema',
  'market',
  'university',
  'coworking',
  'meetingPoint',
  'address',
  'street',
  'neighbourhood',
  'town',
]);
export type PlaceType = z.infer<typeof placeTypeSchema>;

export const placeSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  placeType: placeTypeSchema,
  address: z.string().nullable().describe('The street and house number of a venue'),
  areaName: z.string().nullable().describe('The district, town or region around the place'),
  distanceKm: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const reverseGeocodeResultSchema = z.object({
  nearestName: z.string().nullable().describe('The closest place, else the closest city'),
  city: citySchema.nullable(),
  ...timeZoneShape,
});
export type ReverseGeocodeResult = z.infer<typeof reverseGeocodeResultSchema>;

export const citySearchQuerySchema = pageQuerySchema.extend({
  q: placeQuerySchema.optional(),
  countryCode: countryCodeSchema.optional(),
});
export type CitySearchQuery = z.infer<typeof citySearchQuerySchema>;

export const placeSearchQuerySchema = pageQuerySchema.extend({
  ...coordinatesQuerySchema.shape,
  q: placeQuerySchema.optional(),
});
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;
