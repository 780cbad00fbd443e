import type {SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {splitCell, type GeohashCell} from './geohashCells';

// Cells of these lengths are at most 156 km, 1.2 km and 150 m wide.
const PREFIX_LENGTHS = {min: 3, center: 6, max: 7};
const MIN_SCAN_LIMIT = 100;
const SCANNED_ROWS_PER_RESULT = 4;
const SCAN_LIMIT_GROWTH = 1.5;

export interface Rank {
  id: string;
  distanceKm: number;
  /** Never less than `distanceKm`. */
  rankKm: number;
}

export interface RankSearch {
  /** `radius` bounds `rankKm`. */
  area: SearchArea;
  after?: [rankKm: number, id: string];
  limit: number;
}

interface CellScan {
  /** The `limit` lowest ranks that the scan read. */
  ranks: Rank[];
  /** The number of leading cells that it read to the end. */
  completedCellCount: number;
}

/** Covers `area` with cells that are small at its centre and large at its edge. */
function getInitialCells(area: SearchArea): GeohashCell[] {
  const centerPrefix = encodeGeohash(area).slice(0, PREFIX_LENGTHS.center - 1);
  function coverCell(cell: GeohashCell): GeohashCell[] {
    if (cell.minDistanceKm > area.radius) return [];
    return cell.prefix.length < PREFIX_LENGTHS.min || centerPrefix.startsWith(cell.prefix)
      ? splitCell(cell, area).flatMap(coverCell)
      : [cell];
  }
  return coverCell({prefix: '', minDistanceKm: 0});
}

/** Reads `cells` in order, and stops after `scanLimit` rows. */
async function scanCells(
  database: Database,
  candidateQuery: RawBuilder<unknown>,
  {area, after, limit}: RankSearch,
  cells: GeohashCell[],
  scanLimit: number,
): Promise<CellScan> {
  const prefixes = cells.map(cell => cell.prefix);
  // A greater penalty ranks a row beyond the radius, so its distance is not computed.
  const maxPenaltiesKm = cells.map(cell => area.radius - cell.minDistanceKm);
  // OFFSET 0 keeps the subquery as one index scan per cell.
  const {rows} = await sql<Rank & {completedCellCount: number | null}>`
    with scanned as (
      select cell_number, ranks.*
      from unnest(${prefixes}::text[], ${maxPenaltiesKm}::float8[])
        with ordinality cell (prefix, max_penalty_km, cell_number),
      lateral (
        select id, distance_km, distance_km + penalty_km as rank_km from (
          select * from (${candidateQuery}) candidate
          where geohash >= prefix and geohash < prefix || '~' and penalty_km <= max_penalty_km
          offset 0
        ) cell_row
      ) ranks
      where ${after ? sql`(rank_km, id) > (${sql.join(after)})` : sql`true`}
      order by cell_number
      limit ${scanLimit}
    )
    select id, distance_km, rank_km, (
      select max(cell_number)::integer - 1 from scanned having count(*) = ${scanLimit}
    ) as completed_cell_count
    from scanned
    order by rank_km, id
    limit ${limit}
  `.execute(database);
  return {ranks: rows, completedCellCount: rows[0]?.completedCellCount ?? cells.length};
}

/** Returns the distinct ranks in ascending order. Ids are ASCII, so they sort as in PostgreSQL. */
function mergeRanks(ranks: Rank[]): Rank[] {
  return [...new Map(ranks.map(rank => [rank.id, rank])).values()].sort(
    (first, second) => first.rankKm - second.rankKm || (first.id < second.id ? -1 : 1),
  );
}

/**
 * A best-first search for the `limit` lowest ranks. `candidateQuery` selects id, geohash, distance_km
 * and penalty_km, whose sum is the rank.
 *
 * Each scan reads the nearest unread cells. The cell in which it stops is split, and cells beyond
 * the last rank of a full page are dropped, so most rows of a distant city are never read.
 */
export async function findLowestRanks(
  database: Database,
  candidateQuery: RawBuilder<unknown>,
  search: RankSearch,
): Promise<Rank[]> {
  const {limit} = search;
  let {area} = search;
  let ranks: Rank[] = [];
  let cells = getInitialCells(area);
  let scanLimit = MIN_SCAN_LIMIT + SCANNED_ROWS_PER_RESULT * limit;
  while (cells.length > 0) {
    cells.sort((first, second) => first.minDistanceKm - second.minDistanceKm);
    const scan = await scanCells(database, candidateQuery, {...search, area}, cells, scanLimit);
    ranks = mergeRanks([...ranks, ...scan.ranks])
      .filter(({rankKm}) => rankKm <= area.radius)
      .slice(0, limit);
    area = {...area, radius: ranks[limit - 1]?.rankKm ?? area.radius};
    cells = cells
      .slice(scan.completedCellCount)
      .flatMap((cell, index) =>
        index === 0 && cell.prefix.length < PREFIX_LENGTHS.max ? splitCell(cell, area) : cell,
      )
      .filter(cell => cell.minDistanceKm <= area.radius);
    // The growth lets a scan complete a cell that is too small to split.
    scanLimit = Math.ceil(scanLimit * SCAN_LIMIT_GROWTH);
  }
  return ranks;
}
