import {LIMITS, type Coordinates} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {buildDistanceKm} from '../../db/geography';
import {buildMatches, MATCH_KINDS, type TermLookup} from '../../search/nameMatches';
import {buildChordKm} from './earthPoint';
import {createAreaTermSources} from './termCells';

// Each fragment of this file selects rank, id, name, place_type, address, lat and lng. A rank is a
// distance in kilometres plus the penalty of the match.

/** The position is the centre of the search. */
export interface PlacePage extends Coordinates {
  cursorRank?: number;
  cursorId?: string;
  limit: number;
}

export type PageOperands = {[Name in keyof PlacePage]-?: Expression<NonNullable<PlacePage[Name]>>};
type AreaOperands = PageOperands & {cells: Expression<string[]>};

const RADIUS_KM = sql.lit(LIMITS.radiusKm.max);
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

function buildRowDistanceKm(page: PageOperands): RawBuilder<number> {
  return buildDistanceKm(page, {lat: sql.ref('lat'), lng: sql.ref('lng')});
}

function isAfterCursor({cursorRank, cursorId}: PageOperands): RawBuilder<boolean> {
  return sql`(${cursorRank} is null or (rank, id collate "C") > (${cursorRank}, ${cursorId}))`;
}

export function buildPageClauses(page: PageOperands): RawBuilder<unknown> {
  return sql`where ${isAfterCursor(page)} order by rank, id collate "C" limit ${page.limit}`;
}

/** Selects the rank of each row of `matches` that is in the search radius, beside its columns. */
function buildRanks(matches: RawBuilder<unknown>, page: PageOperands): RawBuilder<unknown> {
  return sql`
    select *, penalty_km + distance_km * case
      when penalty_km = 0 and place_type in ('town', 'neighbourhood')
      then ${sql.lit(NAMED_AREA_DISTANCE_FACTOR)} else 1
    end::float8 as rank
    from (select *, ${buildRowDistanceKm(page)} as distance_km from (${matches}) match offset 0) match
    where distance_km <= ${RADIUS_KM}`;
}

/** Ranks by distance alone, and reads places in that order until the page is full. */
export function buildNearestPlaces(
  page: PageOperands,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  // A cursor beyond the radius would read the whole index.
  const isCursorInArea = sql`coalesce(${page.cursorRank}, 0) <= ${RADIUS_KM}`;
  return sql`
    select * from (
      select * from (
        select ${buildChordKm(page)} as rank, id, name, place_type, address, lat, lng
        from places where ${isCursorInArea} and ${condition}
      ) place
      where ${isAfterCursor(page)}
      order by rank
      fetch first (${page.limit}) rows with ties
    ) place
    where rank <= ${RADIUS_KM}`;
}

export function buildNamedPlaces(
  page: AreaOperands,
  lookup: Expression<TermLookup>,
): RawBuilder<unknown> {
  const matches = sql`
    select place_id as id, place_type, lat, lng, min(${MATCH_PENALTY_KM}) as penalty_km
    from (${buildMatches(createAreaTermSources(page.cells).place, lookup)}) terms
    group by 1, 2, 3, 4`;
  return sql`
    select rank, place.*
    from (select rank, id from (${buildRanks(matches, page)}) ranks ${buildPageClauses(page)}) page,
      lateral (select id, name, place_type, address, lat, lng from places where id = page.id offset 0) place`;
}

export function buildNamedTowns(
  page: AreaOperands,
  lookup: Expression<TermLookup>,
): RawBuilder<unknown> {
  const matches = sql`
    select 'geonames:' || city_id as id, name, 'town' as place_type, lat, lng, penalty_km
    from (
      select city_id, min(${MATCH_PENALTY_KM}) as penalty_km
      from (${buildMatches(createAreaTermSources(page.cells).town, lookup)}) terms
      group by city_id
    ) match, lateral (select * from cities where id = city_id offset 0) city`;
  return sql`select rank, id, name, place_type, null, lat, lng from (${buildRanks(matches, page)}) ranks`;
}

/** `addresses` is a JSON array of `AddressQuery`, each with the `streetLookup` of its street. */
export function buildAddresses(
  page: AreaOperands,
  addresses: Expression<unknown>,
): RawBuilder<unknown> {
  const streetTerms = buildMatches(
    createAreaTermSources(page.cells).street,
    sql<TermLookup>`query."streetLookup"`,
  );
  const buildGridRow = (latOffset: number): RawBuilder<number> =>
    sql`floor((${page.lat} + ${sql.lit(latOffset)}) * ${sql.lit(ADDRESS_GRID_ROWS_PER_DEGREE)})::smallint`;
  const matches = sql`
    select street_name || ' ' || house_number as name, 'address' as place_type, lat, lng,
      penalty_km + (lower(replace(house_number, ' ', '')) <> query."houseNumber")::integer
        * ${sql.lit(OTHER_HOUSE_LETTER_PENALTY_KM)} as penalty_km
    from jsonb_to_recordset(${addresses}) query (number integer, "houseNumber" text, "streetLookup" jsonb),
      lateral (
        select (select name from places where id = place_id) as name, min(penalty_km) as penalty_km
        from (
          select place_id, ${MATCH_PENALTY_KM} as penalty_km from (${streetTerms}) terms
          order by ${MATCH_PENALTY_KM} + ${buildRowDistanceKm(page)} limit ${sql.lit(MAX_STREET_COUNT)}
        ) street_term
        group by 1
      ) street,
      lateral (
        select * from addresses
        where street_name = street.name and number = query.number
          and grid_row between ${buildGridRow(-1)} and ${buildGridRow(1)}
        offset 0
      ) address`;
  return sql`
    select rank, 'address:' || md5(concat_ws(' ', name, lat, lng)), name, place_type, null, lat, lng
    from (${buildRanks(matches, page)}) ranks`;
}
