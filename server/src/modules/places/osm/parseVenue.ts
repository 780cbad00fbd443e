import {LANGUAGES, placeNameSchema, type PlaceType} from '@nowish/contract';
import type {OsmTags} from './readOsmFile';

// The first matching rule gives the type.
const PLACE_TYPE_RULES: {key: string; values: string[]; placeType: PlaceType}[] = [
  {key: 'amenity', values: ['cafe'], placeType: 'cafe'},
  {key: 'amenity', values: ['bar'], placeType: 'bar'},
  {key: 'amenity', values: ['pub', 'biergarten'], placeType: 'pub'},
  {key: 'amenity', values: ['nightclub'], placeType: 'nightclub'},
  {key: 'amenity', values: ['restaurant'], placeType: 'restaurant'},
  {key: 'leisure', values: ['park'], placeType: 'park'},
  {key: 'place', values: ['square'], placeType: 'square'},
  {
    key: 'leisure',
    values: [
      'bowling_alley',
      'fitness_centre',
      'ice_rink',
      'pitch',
      'sports_centre',
      'sports_hall',
      'stadium',
      'swimming_pool',
      'track',
    ],
    placeType: 'sports',
  },
];
const ALTERNATE_NAME_KEYS = ['alt_name', ...LANGUAGES.map(language => `name:${language}`)];

/** Every tag key that `parseVenue` reads. */
export const VENUE_TAG_KEYS = [
  'name',
  ...ALTERNATE_NAME_KEYS,
  ...PLACE_TYPE_RULES.map(({key}) => key),
];

export interface Venue {
  name: string;
  alternateNames: string[];
  placeType: PlaceType;
}

/** Returns null unless `tags` describe a venue whose name is valid as the place name of a plan. */
export function parseVenue(tags: OsmTags): Venue | null {
  const rule = PLACE_TYPE_RULES.find(({key, values}) => values.includes(tags[key] ?? ''));
  const name = rule && parseName(tags.name);
  if (!name) return null;
  return {
    name,
    alternateNames: ALTERNATE_NAME_KEYS.flatMap(key => parseName(tags[key]) ?? []),
    placeType: rule.placeType,
  };
}

function parseName(value: string | undefined): string | undefined {
  return value === undefined ? undefined : placeNameSchema.safeParse(value).data;
}
