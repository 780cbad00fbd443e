import type {Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildChordKm} from './earthPoint';
import {findNearestCity} from './nearestCity';

// A more distant place would be misleading in "Near <place>" or "Around <neighbourhood>".
export const NEARBY_RADIUS_KM = 2;
export const IS_NEIGHBOURHOOD = sql`place_type = 'neighbourhood'`;

/** Defines the lookup of the name of the nearest place that meets `condition`. */
export function defineNameLookup(
  statementName: string,
  condition: RawBuilder<unknown>,
): (database: Database, point: Coordinates) => Promise<string | undefined> {
  const selectName = defineStatement<Coordinates, {name: string}>(
    statementName,
    bind => sql`
      select name from (
        select name, ${buildChordKm({lat: bind('lat'), lng: bind('lng')})} as chord_km
        from places where ${condition} order by chord_km limit 1
      ) place
      where chord_km <= ${sql.lit(NEARBY_RADIUS_KM)}`,
  );
  return async (database, point) => (await selectName(database, point))[0]?.name;
}

const findNeighbourhoodName = defineNameLookup('select_neighbourhood_name', IS_NEIGHBOURHOOD);

/** Returns the nearest neighbourhood, else the town. Never a venue. */
export async function findNeighbourhoodOrTownName(
  database: Database,
  point: Coordinates,
): Promise<string | undefined> {
  return (
    (await findNeighbourhoodName(database, point)) ?? (await findNearestCity(database, point))?.name
  );
}
