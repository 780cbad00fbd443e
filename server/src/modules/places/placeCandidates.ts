import type {Coordinates, SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {buildDistanceKm} from '../../db/geography';
import {MATCH_KINDS, type NameMatcher} from '../../search/nameMatches';
import {buildChordKm} from './earthPoint';
import type {AddressQuery} from './parseAddress';

// Each fragment of this file selects rank, id, name, place_type, address, lat and lng. A rank is a
// distance in kilometres plus the penalty of the match.

export interface PlacePage {
  area: SearchArea;
  cursor?: [rank: number, id: string];
  limit: number;
}

const MATCH_PENALTIES_KM: Record<keyof typeof MATCH_KINDS, number> = {
  exactName: 0,
  wholeWords: 1,
  namePrefix: 2,
  wordPrefixes: 2.5,
  corrected: 1000,
};
const PARTIAL_CORRECTION_PENALTY_KM = 2;
const OTHER_HOUSE_LETTER_PENALTY_KM = 0.5;
// A town or a district with the query's name comes before the nearer places that are named after it.
const NAMED_AREA_DISTANCE_FACTOR = 0.01;
const MAX_STREET_COUNT = 20;
const ADDRESS_GRID_ROWS_PER_DEGREE = 50;

const MATCH_PENALTY_KM = sql<number>`(
  (${sql.lit(`{${Object.values(MATCH_PENALTIES_KM).join()}}`)}::float8[])[match_kind + 1]
  + (match_kind = ${sql.lit(MATCH_KINDS.corrected)} and not is_complete)::integer
    * ${sql.lit(PARTIAL_CORRECTION_PENALTY_KM)}
)`;

function buildRowDistanceKm(center: Coordinates): RawBuilder<number> {
  return buildDistanceKm(center, {lat: sql.ref('lat'), lng: sql.ref('lng')});
}

function isAfterCursor({cursor}: PlacePage): RawBuilder<boolean> {
  return cursor ? sql`(rank, id collate "C") > (${sql.join(cursor)})` : sql`true`;
}

export function buildPageClauses(page: PlacePage): RawBuilder<unknown> {
  return sql`where ${isAfterCursor(page)} order by rank, id collate "C" limit ${page.limit}`;
}

/** Selects the rank of each row of `matches` that is in `area`, beside its columns. */
function buildRanks(matches: RawBuilder<unknown>, area: SearchArea): RawBuilder<unknown> {
  return sql`
    select *, penalty_km + distance_km * case
      when penalty_km = 0 and place_type in ('town', 'neighbourhood')
      then ${sql.lit(NAMED_AREA_DISTANCE_FACTOR)} else 1
    end::float8 as rank
    from (select *, ${buildRowDistanceKm(area)} as distance_km from (${matches}) match offset 0) match
    where distance_km <= ${area.radius}`;
}

/** Ranks by distance alone, and reads places in that order until the page is full. */
export function buildNearestPlaces(
  page: PlacePage,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  // A cursor beyond the radius would read the whole index.
  const isCursorInArea = (page.cursor?.[0] ?? 0) <= page.area.radius;
  return sql`
    select * from (
      select * from (
        select ${buildChordKm(page.area)} as rank, id, name, place_type, address, lat, lng
        from places where ${sql.lit(isCursorInArea)} and ${condition}
      ) place
      where ${isAfterCursor(page)}
      order by rank
      fetch first ${sql.lit(page.limit)} rows with ties
    ) place
    where rank <= ${page.area.radius}`;
}

export function buildNamedPlaces(page: PlacePage, matcher: NameMatcher): RawBuilder<unknown> {
  const matches = sql`
    select place_id as id, place_type, lat, lng, min(${MATCH_PENALTY_KM}) as penalty_km
    from (${matcher.matches}) terms
    group by 1, 2, 3, 4`;
  return sql`
    select rank, place.*
    from (select rank, id from (${buildRanks(matches, page.area)}) ranks ${buildPageClauses(page)}) page,
      lateral (select id, name, place_type, address, lat, lng from places where id = page.id offset 0) place`;
}

export function buildNamedTowns({area}: PlacePage, matcher: NameMatcher): RawBuilder<unknown> {
  const matches = sql`
    select 'geonames:' || city_id as id, name, 'town' as place_type, lat, lng, penalty_km
    from (
      select city_id, min(${MATCH_PENALTY_KM}) as penalty_km
      from (${matcher.matches}) terms
      group by city_id
    ) match, lateral (select * from cities where id = city_id offset 0) city`;
  return sql`select rank, id, name, place_type, null, lat, lng from (${buildRanks(matches, area)}) ranks`;
}

export function buildAddresses(
  {area}: PlacePage,
  {number, houseNumber}: AddressQuery,
  streetMatcher: NameMatcher,
): RawBuilder<unknown> {
  const matches = sql`
    select street_name || ' ' || house_number as name, 'address' as place_type, lat, lng,
      penalty_km + (lower(replace(house_number, ' ', '')) <> ${houseNumber})::integer
        * ${sql.lit(OTHER_HOUSE_LETTER_PENALTY_KM)} as penalty_km
    from (
      select (select name from places where id = place_id) as name, min(penalty_km) as penalty_km
      from (
        select place_id, ${MATCH_PENALTY_KM} as penalty_km from (${streetMatcher.matches}) terms
        order by ${MATCH_PENALTY_KM} + ${buildRowDistanceKm(area)} limit ${sql.lit(MAX_STREET_COUNT)}
      ) street_term
      group by 1
    ) street, lateral (
      select * from addresses
      where street_name = street.name and number = ${number}
        and grid_row between ${Math.floor((area.lat - 1) * ADDRESS_GRID_ROWS_PER_DEGREE)}
          and ${Math.floor((area.lat + 1) * ADDRESS_GRID_ROWS_PER_DEGREE)}
      offset 0
    ) address`;
  return sql`
    select rank, 'address:' || md5(concat_ws(' ', name, lat, lng)), name, place_type, null, lat, lng
    from (${buildRanks(matches, area)}) ranks`;
}
