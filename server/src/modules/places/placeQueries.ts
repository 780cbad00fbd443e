import type {Coordinates, Place} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {buildDistanceKm} from '../../db/geography';
import {buildRowsInArea} from '../../db/buildRowsInArea';
import {defineStatement} from '../../db/statement';
import {findLookupWordIndex} from '../../search/findLookupWordIndex';
import {isWordMatch} from '../../search/searchConditions';
import {findLowestRanks, type Rank, type RankSearch} from './findLowestRanks';

// A place's rank is its distance plus the penalty of its match. An exact name has no penalty.
const MATCH_PENALTIES_KM = {wholeWords: 1, namePrefix: 2, wordPrefixes: 2.5};
const WORD_COUNT_RADIUS_KM = 4;

type RankedPlace = Place & Rank;

interface PlaceSearch extends RankSearch {
  /** Empty ranks every place by distance. */
  searchText: string;
}

function isPlaceTermMatch(searchText: string, lookupWord: string): RawBuilder<boolean> {
  // Selects the index that is keyed by three characters, or the one that is keyed by one.
  const hasIndexKey =
    Array.from(lookupWord).length >= 3
      ? sql`left(term, 3) = left(${lookupWord}, 3)`
      : sql`ascii(term) = ascii(${lookupWord})`;
  return sql`${hasIndexKey} and ${isWordMatch(searchText, lookupWord)}`;
}

function buildCandidates(
  center: Coordinates,
  searchText: string,
  lookupWord: string,
): RawBuilder<unknown> {
  const distanceKm = buildDistanceKm(center, {lat: sql.ref('lat'), lng: sql.ref('lng')});
  if (searchText === '') {
    return sql`select id, geohash, ${distanceKm} as distance_km, 0 as penalty_km from places`;
  }
  return sql`
    select place_id as id, geohash, ${distanceKm} as distance_km, case
      when search_name = ${searchText} then 0
      when strpos(' ' || search_name || ' ', ${` ${searchText} `}) > 0
        then ${MATCH_PENALTIES_KM.wholeWords}::float8
      when starts_with(search_name, ${searchText}) then ${MATCH_PENALTIES_KM.namePrefix}
      else ${MATCH_PENALTIES_KM.wordPrefixes}
    end as penalty_km
    from place_search_terms where ${isPlaceTermMatch(searchText, lookupWord)}`;
}

const selectRankedPlaces = defineStatement<{ranksJson: string}, RankedPlace>(
  'select_ranked_places',
  bind => sql`
    select place.*, "distanceKm", "rankKm"
    from json_to_recordset(${bind('ranksJson')}) as rank (id text, "distanceKm" float8, "rankKm" float8),
      lateral (select id, name, place_type, lat, lng from places where id = rank.id offset 0) place
    order by "rankKm", place.id`,
);

export async function findPlaces(
  database: Database,
  {searchText, ...search}: PlaceSearch,
): Promise<RankedPlace[]> {
  const words = searchText.split(' ');
  const wordCountArea = {...search.area, radius: WORD_COUNT_RADIUS_KM};
  const lookupWordIndex = await findLookupWordIndex(database, words, word =>
    buildRowsInArea('placeSearchTerms', ['placeId'], wordCountArea, isPlaceTermMatch(word, word)),
  );
  const candidateQuery = buildCandidates(search.area, searchText, words[lookupWordIndex] ?? '');
  const ranks = await findLowestRanks(database, candidateQuery, search);
  return selectRankedPlaces(database, {ranksJson: JSON.stringify(ranks)});
}
