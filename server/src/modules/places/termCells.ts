import type {Coordinates, SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {encodeGeohash, getCellCover} from '../../db/geography';
import type {TermSource} from '../../search/nameMatches';

// A cell is 156 km high.
const CELL_LENGTH = 3;

export function getTermCell(point: Coordinates): string {
  return encodeGeohash(point).slice(0, CELL_LENGTH);
}

/** The terms of the cells that cover `area`, so that a search never reads another region's names. */
export function createAreaTermSource(
  tableName: 'placeSearchTerms' | 'citySearchTerms',
  area: SearchArea,
  filter: RawBuilder<unknown> = sql`true`,
): TermSource {
  const {cells} = getCellCover(area, CELL_LENGTH);
  // OFFSET 0 keeps the subquery as one scan per cell, and ORDER BY keeps that an index scan.
  return condition => sql`
    select cell_terms.* from unnest(${cells}::text[]) area_cell, lateral (
      select * from ${sql.table(tableName)}
      where cell = area_cell and ${condition} and ${filter}
      order by term offset 0
    ) cell_terms`;
}
