import {placeNameSchema, type PlaceType} from '@nowish/contract';
import type {OsmTags} from './readOsmFile';

// The first matching tag gives the type.
const PLACE_TYPE_TAGS: Partial<Record<PlaceType, Record<string, string[]>>> = {
  cafe: {amenity: ['cafe']},
  bar: {amenity: ['bar']},
  pub: {amenity: ['pub', 'biergarten']},
  nightclub: {amenity: ['nightclub']},
  restaurant: {amenity: ['restaurant']},
  park: {leisure: ['park']},
  square: {place: ['square']},
  sports: {
    leisure: [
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
  },
  hostel: {tourism: ['hostel']},
  hotel: {tourism: ['hotel', 'guest_house']},
  station: {
    railway: ['station', 'halt'],
    public_transport: ['station'],
    amenity: ['bus_station', 'ferry_terminal'],
  },
  beach: {natural: ['beach'], leisure: ['beach_resort']},
  viewpoint: {tourism: ['viewpoint']},
  museum: {tourism: ['museum', 'gallery']},
  library: {amenity: ['library']},
  cinema: {amenity: ['cinema']},
  market: {amenity: ['marketplace', 'food_court']},
  university: {amenity: ['university', 'college']},
  coworking: {amenity: ['coworking_space'], office: ['coworking']},
  neighbourhood: {place: ['borough', 'suburb', 'quarter', 'neighbourhood']},
  landmark: {
    tourism: ['attraction', 'zoo'],
    historic: ['monument', 'castle', 'city_gate', 'fort'],
    amenity: ['fountain', 'townhall', 'theatre', 'arts_centre', 'place_of_worship'],
    leisure: ['garden'],
    man_made: ['lighthouse'],
  },
};
const PLACE_TYPE_RULES = Object.entries(PLACE_TYPE_TAGS).flatMap(([placeType, valuesByKey]) =>
  Object.entries(valuesByKey).map(([key, values]) => ({
    key,
    values,
    placeType: placeType as PlaceType,
  })),
);
const STREET_TYPES = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
];
const ALTERNATE_NAME_KEY_PATTERN =
  /^((alt|short|official|int|loc)_)?name(:[a-z]{2,3}([-_][\w-]+)?)?$/;

export interface Venue {
  name: string;
  alternateNames: string[];
  placeType: PlaceType;
  address: string | null;
}

/** What one element contributes to the index. A café with an address has all but the street's other names. */
export interface Feature {
  venue?: Venue;
  streetName?: string;
  /** Set only for a way of the street itself. */
  streetAlternateNames?: string[];
  houseNumber?: string;
}

/** Returns undefined unless `value` is valid as the place name of a plan. */
function parseName(value: string | undefined): string | undefined {
  return value === undefined ? undefined : placeNameSchema.safeParse(value).data;
}

function parseAlternateNames(tags: OsmTags, name: string): string[] {
  const names = Object.entries(tags)
    .filter(([key]) => ALTERNATE_NAME_KEY_PATTERN.test(key))
    .flatMap(([, value = '']) => value.split(';').flatMap(part => parseName(part) ?? []));
  return [...new Set(names)].filter(alternateName => alternateName !== name);
}

/** Returns null unless `tags` describe a named place, a street or an address. */
export function parseFeature(tags: OsmTags): Feature | null {
  const rule =
    tags.name && PLACE_TYPE_RULES.find(({key, values}) => values.includes(tags[key] ?? ''));
  const name = rule || STREET_TYPES.includes(tags.highway ?? '') ? parseName(tags.name) : undefined;
  if (name && !rule)
    return {streetName: name, streetAlternateNames: parseAlternateNames(tags, name)};

  // A village with no street names numbers its houses under addr:place.
  const streetName = parseName(tags['addr:street'] ?? tags['addr:place']);
  const houseNumber = streetName && parseName(tags['addr:housenumber']);
  const feature = houseNumber ? {streetName, houseNumber} : null;
  if (!name || !rule) return feature;
  const address = [streetName, houseNumber].filter(Boolean).join(' ') || null;
  const alternateNames = parseAlternateNames(tags, name);
  return {...feature, venue: {name, alternateNames, placeType: rule.placeType, address}};
}
