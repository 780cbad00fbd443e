import {
  getDistanceKm,
  opaqueStringSchema,
  type Coordinates,
  type Page,
  type Place,
  type PlaceSearchQuery,
} from '@nowish/contract';
import {z} from 'zod';
import type {Database} from '../../db/database';
import {createPage, decodeCursor} from '../../http/pagination';
import {findFirstMatches, splitQualifier, type QualifiedName} from '../../search/interpretations';
import {
  countNameTerms,
  createSpellingMatcher,
  createTypoMatcher,
  type NameMatcher,
  type NameQuery,
  type TermCounter,
} from '../../search/nameMatches';
import {removeSpaces, toSearchText} from '../../search/spellings';
import {addAreaNames} from './areaLabels';
import {parseAddress} from './parseAddress';
import type {PlacePage} from './placeCandidates';
import {
  selectBroadMatches,
  selectNamedMatches,
  selectNearestPlaces,
  selectQualifierPosition,
  TERM_COUNT_STATEMENTS,
  type RankedPlace,
} from './placeQueries';
import {listTermCells} from './termCells';

const MAX_AREA_NAME_WORD_COUNT = 4;
// One letter starts some transliteration of most towns.
const MIN_TOWN_QUERY_LENGTH = 2;

type CountedTermKind = keyof typeof TERM_COUNT_STATEMENTS;

const cursorSchema = z.tuple([z.int(), z.number(), opaqueStringSchema]);

/** Returns the nearest town, district or street with which `qualifier` starts, after any postcode. */
async function findQualifierPosition(
  database: Database,
  center: Coordinates,
  qualifier: string,
): Promise<Coordinates | undefined> {
  const words = qualifier.replace(/^(\S*\d\S* )+/, '').split(' ', MAX_AREA_NAME_WORD_COUNT);
  const names = words.map((_word, index) => words.slice(0, index + 1).join(' '));
  const [position] = await selectQualifierPosition(database, {
    ...center,
    cells: listTermCells(center),
    names,
    terms: names.map(removeSpaces),
  });
  return position;
}

/** Returns a function that plans the search of `cells` for `query.name` or a part of it. */
async function createMatcherFactory(
  database: Database,
  cells: string[],
  query: NameQuery,
): Promise<(termKind: CountedTermKind, name: string) => NameMatcher | Promise<NameMatcher>> {
  const createCounter =
    (termKind: CountedTermKind): TermCounter =>
    (prefixes, maxCount) =>
      TERM_COUNT_STATEMENTS[termKind](database, {cells, prefixes, maxCount});
  if (query.hasTypo) return (termKind, name) => createTypoMatcher(createCounter(termKind), name);
  // Streets are in the index of places, and an area has too few towns to need counts.
  const termCounts = await countNameTerms(createCounter('place'), query.name);
  return (termKind, name) => createSpellingMatcher(name, termKind === 'town' ? [] : termCounts);
}

/** A qualifier moves the centre from which results are ranked. */
async function findByName(
  database: Database,
  requestedPage: PlacePage,
  {name, qualifier, hasTypo}: QualifiedName & NameQuery,
): Promise<RankedPlace[]> {
  const center = qualifier
    ? await findQualifierPosition(database, requestedPage, qualifier)
    : requestedPage;
  if (!center) return [];
  const cells = listTermCells(center);
  const createMatcher = await createMatcherFactory(database, cells, {name, hasTypo});
  const [placeMatcher, townMatcher, ...addresses] = await Promise.all([
    createMatcher('place', name),
    toSearchText(name).length >= MIN_TOWN_QUERY_LENGTH ? createMatcher('town', name) : undefined,
    ...parseAddress(name).map(async address => ({
      ...address,
      streetLookup: (await createMatcher('street', address.streetName)).lookup,
    })),
  ]);
  const parameters = {
    ...requestedPage,
    ...center,
    cells,
    townLookup: townMatcher?.lookup,
    addressesJson: JSON.stringify(addresses),
  };
  return placeMatcher.isBroad
    ? selectBroadMatches(database, {...parameters, prefix: removeSpaces(placeMatcher.searchText)})
    : selectNamedMatches(database, {...parameters, placeLookup: placeMatcher.lookup});
}

export async function searchPlaces(
  database: Database,
  {lat, lng, q = '', cursor, limit}: PlaceSearchQuery,
): Promise<Page<Place>> {
  const [cursorAttemptIndex, cursorRank, cursorId] = decodeCursor(cursor, cursorSchema) ?? [];
  const page: PlacePage = {lat, lng, cursorRank, cursorId, limit: limit + 1};
  const interpretations = splitQualifier(q);
  const places: (RankedPlace & {attemptIndex?: number})[] =
    interpretations.length > 0
      ? await findFirstMatches(interpretations, cursorAttemptIndex, query =>
          findByName(database, page, query),
        )
      : await selectNearestPlaces(database, page);
  const {items, nextCursor} = createPage(
    places,
    limit,
    ({attemptIndex = 0, rank, id}) => [attemptIndex, rank, id],
    ({attemptIndex, rank, ...place}) => ({...place, distanceKm: getDistanceKm(page, place)}),
  );
  return {items: await addAreaNames(database, items), nextCursor};
}
