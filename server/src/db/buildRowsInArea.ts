import {KM_PER_LATITUDE_DEGREE, type SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {getCoveringRanges, buildDistanceKm} from './geography';
import type {Tables} from './tables';

const KM_PER_DEGREE = Math.floor(KM_PER_LATITUDE_DEGREE);

/**
 * Selects `columnNames` and `distance_km` of the rows in the geohash cells that cover `area`.
 * The cells extend beyond the circle, so the caller filters on `distance_km`.
 */
export function buildRowsInArea<TableName extends 'plans' | 'nearbyAlerts'>(
  tableName: TableName,
  columnNames: (keyof Tables[TableName] & string)[],
  area: SearchArea,
  condition: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  const {rangeStarts, rangeEnds} = getCoveringRanges(area);
  const distanceKm = buildDistanceKm(area, {lat: sql.ref('lat'), lng: sql.ref('lng')});
  const latDelta = area.radius / KM_PER_DEGREE;
  // The latitude band spares most rows of large cells the distance calculation.
  // OFFSET 0 keeps the subquery as one index scan per range.
  return sql`
    select cell_row.*
    from unnest(${rangeStarts}::text[], ${rangeEnds}::text[]) as cell (range_start, range_end),
    lateral (
      select ${sql.join(columnNames.map(name => sql.ref(name)))}, ${distanceKm} as distance_km
      from ${sql.table(tableName)}
      where geohash >= range_start and geohash < range_end and ${condition}
        and lat between ${area.lat - latDelta} and ${area.lat + latDelta}
      offset 0
    ) cell_row`;
}
