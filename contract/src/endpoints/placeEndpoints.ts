import {z} from 'zod';
import {coordinatesQuerySchema, createPageSchema} from '../schemas/common';
import {
  cityPageSchema,
  citySearchQuerySchema,
  countrySchema,
  placeSchema,
  placeSearchQuerySchema,
  reverseGeocodeResultSchema,
} from '../schemas/places';
import type {EndpointGroup} from './endpoint';

export const placeEndpoints = {
  listCountries: {
    method: 'GET',
    path: '/countries',
    summary: 'List countries, named in the request language',
    access: 'member',
    response: z.object({items: z.array(countrySchema)}),
  },
  searchCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Search cities',
    access: 'member',
    query: citySearchQuerySchema,
    response: cityPageSchema,
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Search places around a point',
    access: 'member',
    query: placeSearchQuerySchema,
    response: createPageSchema(placeSchema),
  },
  reverseGeocode: {
    method: 'GET',
    path: '/reverse-geocode',
    summary: 'Name a point and give its time zone',
    access: 'member',
    query: coordinatesQuerySchema,
    response: reverseGeocodeResultSchema,
  },
} as const satisfies EndpointGroup;
