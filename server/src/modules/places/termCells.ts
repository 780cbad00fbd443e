import {LIMITS, type Coordinates} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {encodeGeohash, getCellCover} from '../../db/geography';
import type {TermSource} from '../../search/nameMatches';
import {hasTermPrefix} from '../../search/searchConditions';

// A cell is 156 km high.
const CELL_LENGTH = 3;

export function getTermCell(point: Coordinates): string {
  return encodeGeohash(point).slice(0, CELL_LENGTH);
}

/** Returns the cells that cover the search radius around `center`. */
export function listTermCells({lat, lng}: Coordinates): string[] {
  return getCellCover({lat, lng, radius: LIMITS.radiusKm.max}, CELL_LENGTH).cells;
}

function createAreaTermSource(
  tableName: 'placeSearchTerms' | 'citySearchTerms',
  cells: Expression<string[]>,
  filter: RawBuilder<unknown> = sql`true`,
): TermSource {
  const table = sql.table(tableName);
  const buildStemCells = (stem: Expression<string | null>): RawBuilder<string[]> => sql`array(
    select stem_cell from unnest(${cells}) stem_cell
    where ${stem} is null or (
      select term from ${table} where cell = stem_cell and ${hasTermPrefix(stem)} order by term limit 1
    ) is not null
  )`;
  // OFFSET 0 keeps the subquery as one scan per cell, and ORDER BY keeps that an index scan.
  return (condition, stem) => sql`
    select cell_terms.* from unnest(${stem ? buildStemCells(stem) : cells}) area_cell, lateral (
      select * from ${table}
      where cell = area_cell and ${condition} and ${filter}
      order by term offset 0
    ) cell_terms`;
}

type TermKind = 'place' | 'street' | 'area' | 'town';

/** The terms of `cells`, so that a search never reads another region's names. */
export function createAreaTermSources(cells: Expression<string[]>): Record<TermKind, TermSource> {
  return {
    place: createAreaTermSource('placeSearchTerms', cells),
    street: createAreaTermSource('placeSearchTerms', cells, sql`place_type = 'street'`),
    area: createAreaTermSource(
      'placeSearchTerms',
      cells,
      sql`place_type in ('neighbourhood', 'street')`,
    ),
    town: createAreaTermSource('citySearchTerms', cells),
  };
}
