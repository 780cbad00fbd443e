import {
  LIMITS,
  opaqueStringSchema,
  type City,
  type CitySearchQuery,
  type Coordinates,
  type Country,
  type Language,
  type Page,
  type Place,
  type PlaceSearchQuery,
  type ReverseGeocodeResult,
} from '@nowish/contract';
import {z} from 'zod';
import type {Database} from '../../db/database';
import {createPage, decodeCursor} from '../../http/pagination';
import {toSearchText} from '../../search/searchTerms';
import {findCities, findCountryCodes, findNearestCity, serializeCity} from './cityQueries';
import {findPlaces} from './placeQueries';
import {getTimeZone} from './timeZone';

// A more distant place would be misleading in "Near <place>".
const NEAREST_PLACE_RADIUS_KM = 2;

const cityCursorSchema = z.tuple([z.int32(), z.int32()]);
const placeCursorSchema = z.tuple([z.number(), opaqueStringSchema]);

export async function listCountries(database: Database, language: Language): Promise<Country[]> {
  const countryNames = new Intl.DisplayNames(language, {type: 'region'});
  const collator = new Intl.Collator(language);
  return (await findCountryCodes(database))
    .map(code => ({code, name: countryNames.of(code) ?? code}))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export async function searchCities(
  database: Database,
  {q = '', countryCode, cursor, limit}: CitySearchQuery,
): Promise<Page<City>> {
  const search = {countryCode, after: decodeCursor(cursor, cityCursorSchema), limit: limit + 1};
  let rows = await findCities(database, {...search, searchText: toSearchText(q)});
  // In "Porto, Portugal", the text after the comma is not part of the name.
  const commaIndex = q.indexOf(',');
  if (rows.length === 0 && commaIndex > 0)
    rows = await findCities(database, {
      ...search,
      searchText: toSearchText(q.slice(0, commaIndex)),
    });
  return createPage(rows, limit, ({score, id}) => [score, id], serializeCity);
}

export async function searchPlaces(
  database: Database,
  {lat, lng, q = '', cursor, limit}: PlaceSearchQuery,
): Promise<Page<Place>> {
  const places = await findPlaces(database, {
    area: {lat, lng, radius: LIMITS.radiusKm.max},
    searchText: toSearchText(q),
    after: decodeCursor(cursor, placeCursorSchema),
    limit: limit + 1,
  });
  return createPage(
    places,
    limit,
    ({rankKm, id}) => [rankKm, id],
    ({rankKm, ...place}) => place,
  );
}

export async function reverseGeocode(
  database: Database,
  point: Coordinates,
): Promise<ReverseGeocodeResult> {
  const [[place], city] = await Promise.all([
    findPlaces(database, {
      area: {...point, radius: NEAREST_PLACE_RADIUS_KM},
      searchText: '',
      limit: 1,
    }),
    findNearestCity(database, point),
  ]);
  return {
    nearestName: place?.name ?? city?.name ?? null,
    city: city ? serializeCity(city) : null,
    timeZone: getTimeZone(point),
  };
}
