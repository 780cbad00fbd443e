import {
  getDistanceKm,
  LIMITS,
  opaqueStringSchema,
  type Coordinates,
  type Page,
  type Place,
  type PlaceSearchQuery,
  type SearchArea,
} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Database} from '../../db/database';
import {createPage, decodeCursor} from '../../http/pagination';
import {findFirstMatches, splitQualifier, type QualifiedName} from '../../search/interpretations';
import {createNameMatcher, type NameQuery} from '../../search/nameMatches';
import {removeSpaces, toSearchText} from '../../search/spellings';
import {buildAreaName} from './areaName';
import {buildChordKm} from './earthPoint';
import {parseAddress, type AddressQuery} from './parseAddress';
import {
  buildAddresses,
  buildNamedPlaces,
  buildNamedTowns,
  buildNearestPlaces,
  buildPageClauses,
  type PlacePage,
} from './placeCandidates';
import {createAreaTermSource} from './termCells';

const MAX_AREA_NAME_WORD_COUNT = 4;
// One letter starts some transliteration of most towns.
const MIN_TOWN_QUERY_LENGTH = 2;

const cursorSchema = z.tuple([z.int(), z.number(), opaqueStringSchema]);

type RankedPlace = Omit<Place, 'distanceKm'> & {rank: number};

async function findPage(
  database: Database,
  page: PlacePage,
  candidateQueries: RawBuilder<unknown>[],
): Promise<RankedPlace[]> {
  const candidates = sql.join(
    candidateQueries.map(query => sql`(${query})`),
    sql` union all `,
  );
  const {rows} = await sql<RankedPlace>`
    select *, ${buildAreaName('result')} as area_name
    from (select * from (${candidates}) candidate ${buildPageClauses(page)}) result
  `.execute(database);
  return rows;
}

/** Returns the nearest town, district or street with which `qualifier` starts, after any postcode. */
async function findQualifierPosition(
  database: Database,
  area: SearchArea,
  qualifier: string,
): Promise<Coordinates | undefined> {
  const words = qualifier.replace(/^(\S*\d\S* )+/, '').split(' ', MAX_AREA_NAME_WORD_COUNT);
  const names = words.map((_word, index) => words.slice(0, index + 1).join(' '));
  const hasName = sql<boolean>`term = any(${names.map(removeSpaces)}) and search_name = any(${names})`;
  const isArea = sql`place_type in ('neighbourhood', 'street')`;
  const {rows} = await sql<Coordinates>`
    select lat, lng from (
      select term, lat, lng from (${createAreaTermSource('placeSearchTerms', area, isArea)(hasName)}) terms
      union all
      select term, lat, lng from (${createAreaTermSource('citySearchTerms', area)(hasName)}) terms
      join cities on id = city_id
    ) named_area
    order by length(term) desc, ${buildChordKm(area)}
    limit 1
  `.execute(database);
  return rows[0];
}

async function planPlaceQuery(
  database: Database,
  page: PlacePage,
  query: NameQuery,
): Promise<RawBuilder<unknown>> {
  const terms = createAreaTermSource('placeSearchTerms', page.area);
  const matcher = await createNameMatcher(database, terms, query);
  const hasTerm = sql`strpos(search_terms, ${` ${removeSpaces(matcher.searchText)}`}) > 0`;
  return matcher.isBroad ? buildNearestPlaces(page, hasTerm) : buildNamedPlaces(page, matcher);
}

async function planTownQuery(
  database: Database,
  page: PlacePage,
  query: NameQuery,
): Promise<RawBuilder<unknown>> {
  const terms = createAreaTermSource('citySearchTerms', page.area);
  return buildNamedTowns(page, await createNameMatcher(database, terms, query));
}

async function planAddressQuery(
  database: Database,
  page: PlacePage,
  address: AddressQuery,
  hasTypo: boolean,
): Promise<RawBuilder<unknown>> {
  const terms = createAreaTermSource('placeSearchTerms', page.area, sql`place_type = 'street'`);
  const matcher = await createNameMatcher(database, terms, {name: address.streetName, hasTypo});
  return buildAddresses(page, address, matcher);
}

/** A qualifier moves the centre from which results are ranked. */
async function findByName(
  database: Database,
  requestedPage: PlacePage,
  {name, qualifier, hasTypo}: QualifiedName & NameQuery,
): Promise<RankedPlace[]> {
  const center =
    qualifier && (await findQualifierPosition(database, requestedPage.area, qualifier));
  if (center === undefined) return [];
  const page = {...requestedPage, area: {...requestedPage.area, ...center}};

  const candidateQueries = [
    planPlaceQuery(database, page, {name, hasTypo}),
    ...parseAddress(name).map(address => planAddressQuery(database, page, address, hasTypo)),
  ];
  if (toSearchText(name).length >= MIN_TOWN_QUERY_LENGTH)
    candidateQueries.push(planTownQuery(database, page, {name, hasTypo}));
  return findPage(database, page, await Promise.all(candidateQueries));
}

export async function searchPlaces(
  database: Database,
  {lat, lng, q = '', cursor, limit}: PlaceSearchQuery,
): Promise<Page<Place>> {
  const sortKey = decodeCursor(cursor, cursorSchema);
  const page: PlacePage = {
    area: {lat, lng, radius: LIMITS.radiusKm.max},
    cursor: sortKey && [sortKey[1], sortKey[2]],
    limit: limit + 1,
  };
  const interpretations = splitQualifier(q);
  const places: (RankedPlace & {attemptIndex?: number})[] =
    interpretations.length > 0
      ? await findFirstMatches(interpretations, sortKey?.[0], query =>
          findByName(database, page, query),
        )
      : await findPage(database, page, [buildNearestPlaces(page, sql`place_type <> 'street'`)]);
  return createPage(
    places,
    limit,
    ({attemptIndex = 0, rank, id}) => [attemptIndex, rank, id],
    ({attemptIndex, rank, ...place}) => ({...place, distanceKm: getDistanceKm(page.area, place)}),
  );
}
