import type {Coordinates, Place, SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {findLookupWordIndex} from '../../search/findLookupWordIndex';
import {isWordMatch} from '../../search/searchConditions';
import {selectRowsInArea} from '../../db/selectRowsInArea';

// A place's rank is its distance plus the penalty of its match. An exact name has no penalty.
const MATCH_PENALTIES_KM = {wholeWords: 1, namePrefix: 2, wordPrefixes: 2.5};

type RankedPlace = Place & {rankKm: number};

interface PlaceSearch {
  center: Coordinates;
  /** Ascending. The search widens until it has `limit` places. */
  radiiKm: readonly [number, ...number[]];
  /** Empty ranks every place by distance. */
  searchText: string;
  after?: [rankKm: number, id: string];
  limit: number;
}

function selectMatchingTerms(
  area: SearchArea,
  searchText: string,
  lookupWord: string,
): RawBuilder<unknown> {
  // Selects the index that is keyed by three characters, or the one that is keyed by one.
  const hasIndexKey =
    Array.from(lookupWord).length >= 3
      ? sql`left(term, 3) = left(${lookupWord}, 3)`
      : sql`ascii(term) = ascii(${lookupWord})`;
  const isMatch = sql`${hasIndexKey} and ${isWordMatch(searchText, lookupWord)}`;
  return selectRowsInArea('placeSearchTerms', ['placeId', 'searchName'], area, isMatch);
}

function selectPlaceRanks(
  area: SearchArea,
  searchText: string,
  lookupWord: string,
): RawBuilder<unknown> {
  if (searchText === '') {
    return sql`
      select id, distance_km, distance_km as rank_km
      from (${selectRowsInArea('places', ['id'], area)}) nearby`;
  }
  return sql`
    select place_id as id, distance_km, distance_km + case
      when search_name = ${searchText} then 0
      when strpos(' ' || search_name || ' ', ${` ${searchText} `}) > 0
        then ${MATCH_PENALTIES_KM.wholeWords}::float8
      when starts_with(search_name, ${searchText}) then ${MATCH_PENALTIES_KM.namePrefix}
      else ${MATCH_PENALTIES_KM.wordPrefixes}
    end as rank_km
    from (${selectMatchingTerms(area, searchText, lookupWord)}) nearby`;
}

export async function findPlaces(
  database: Database,
  {center, radiiKm, searchText, after, limit}: PlaceSearch,
): Promise<RankedPlace[]> {
  const words = searchText.split(' ');
  const lookupWordIndex = await findLookupWordIndex(database, words, word =>
    selectMatchingTerms({...center, radius: radiiKm[0]}, word, word),
  );
  let places: RankedPlace[] = [];
  for (const radius of radiiKm) {
    const ranks = selectPlaceRanks({...center, radius}, searchText, words[lookupWordIndex] ?? '');
    // A rank is never less than the distance, so no place beyond the radius outranks these.
    const {rows} = await sql<RankedPlace>`
      select id, name, place_type, lat, lng, distance_km, rank_km from (
        select * from (${ranks}) ranks
        where distance_km <= ${radius} and rank_km <= ${radius}
          and ${after ? sql`(rank_km, id) > (${sql.join(after)})` : sql`true`}
        order by rank_km, id
        limit ${limit}
      ) page join places using (id)
      order by rank_km, id
    `.execute(database);
    places = rows;
    if (places.length === limit) break;
  }
  return places;
}
