import type {Coordinates, Place} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
import {buildTermCounts, type TermCount, type TermLookup} from '../../search/nameMatches';
import {buildChordKm} from './earthPoint';
import {
  buildAddresses,
  buildNamedPlaces,
  buildNamedTowns,
  buildNearestPlaces,
  buildPageClauses,
  type PageOperands,
  type PlacePage,
} from './placeCandidates';
import {createAreaTermSources} from './termCells';

// Planning these statements takes longer than running them. Parameters are therefore subqueries, so
// that PostgreSQL keeps one plan for all values.

export type RankedPlace = Omit<Place, 'distanceKm' | 'areaName'> & {rank: number};

interface MatchParameters extends PlacePage {
  cells: string[];
  townLookup?: TermLookup;
  addressesJson: string;
}

function bindPage(bind: ParameterBinder<PlacePage>): PageOperands {
  return {
    lat: sql`(select ${bind('lat')}::float8)`,
    lng: sql`(select ${bind('lng')}::float8)`,
    cursorRank: sql`(select ${bind('cursorRank')}::float8)`,
    cursorId: sql`(select ${bind('cursorId')}::text)`,
    limit: sql`(select ${bind('limit')}::integer)`,
  };
}

function bindCells(bind: ParameterBinder<{cells: string[]}>): RawBuilder<string[]> {
  return sql`(select ${bind('cells')}::text[])`;
}

/** Selects a page of `places` and of the matching towns and addresses. */
function buildMatchPage(
  bind: ParameterBinder<MatchParameters>,
  places: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const page = {...bindPage(bind), cells: bindCells(bind)};
  return sql`
    select * from (
      (${places})
      union all (${buildNamedTowns(page, sql`(select ${bind('townLookup')}::jsonb)`)})
      union all (${buildAddresses(page, sql`(select ${bind('addressesJson')}::jsonb)`)})
    ) candidate ${buildPageClauses(page)}`;
}

export const selectNearestPlaces = defineStatement<PlacePage, RankedPlace>(
  'select_nearest_places',
  bind => {
    const places = buildNearestPlaces(bindPage(bind), sql`place_type <> 'street'`);
    return sql`select * from (${places}) candidate ${buildPageClauses(bindPage(bind))}`;
  },
);

export const selectBroadMatches = defineStatement<MatchParameters & {prefix: string}, RankedPlace>(
  'select_broad_place_matches',
  bind => {
    const hasTerm = sql`strpos(search_terms, (select ' ' || ${bind('prefix')})) > 0`;
    return buildMatchPage(bind, buildNearestPlaces(bindPage(bind), hasTerm));
  },
);

export const selectNamedMatches = defineStatement<
  MatchParameters & {placeLookup: TermLookup},
  RankedPlace
>('select_named_place_matches', bind => {
  const page = {...bindPage(bind), cells: bindCells(bind)};
  return buildMatchPage(bind, buildNamedPlaces(page, sql`(select ${bind('placeLookup')}::jsonb)`));
});

/** Selects the nearest town, district or street among those with the longest of `names`. */
export const selectQualifierPosition = defineStatement<
  Coordinates & {cells: string[]; names: string[]; terms: string[]},
  Coordinates
>('select_qualifier_position', bind => {
  const {area, town} = createAreaTermSources(bindCells(bind));
  const hasName = sql<boolean>`term = any((select ${bind('terms')}::text[])::text[])
    and search_name = any((select ${bind('names')}::text[])::text[])`;
  return sql`
    select lat, lng from (
      select term, lat, lng from (${area(hasName)}) terms
      union all
      select term, lat, lng
      from (${town(hasName)}) terms, lateral (select * from cities where id = city_id offset 0) city
    ) named_area
    order by length(term) desc, ${buildChordKm({lat: bind('lat'), lng: bind('lng')})}
    limit 1`;
});

function defineTermCounts(
  termKind: 'place' | 'street' | 'town',
): Statement<{cells: string[]; prefixes: string[]; maxCount: number}, TermCount> {
  return defineStatement(`count_${termKind}_terms`, bind =>
    buildTermCounts(
      createAreaTermSources(bindCells(bind))[termKind],
      sql<string[]>`(select ${bind('prefixes')}::text[])`,
      sql<number>`(select ${bind('maxCount')}::integer)`,
    ),
  );
}

export const TERM_COUNT_STATEMENTS = {
  place: defineTermCounts('place'),
  street: defineTermCounts('street'),
  town: defineTermCounts('town'),
};
