import type {Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {buildChordKm} from './earthPoint';
import {findNearestCity} from './nearestCity';

// A more distant place would be misleading in "Near <place>" or "Around <neighbourhood>".
export const NEARBY_RADIUS_KM = 2;
export const IS_NEIGHBOURHOOD = sql`place_type = 'neighbourhood'`;

export interface AreaNames {
  /** The nearest neighbourhood, else the town. Never a venue. */
  areaName: string | null;
  townName: string | null;
}

export async function findNearestName(
  database: Database,
  point: Coordinates,
  condition: RawBuilder<unknown>,
): Promise<string | undefined> {
  const {rows} = await sql<{name: string}>`
    select name from (
      select name, ${buildChordKm(point)} as chord_km from places where ${condition}
      order by chord_km limit 1
    ) place
    where chord_km <= ${sql.lit(NEARBY_RADIUS_KM)}
  `.execute(database);
  return rows[0]?.name;
}

export async function findAreaNames(database: Database, point: Coordinates): Promise<AreaNames> {
  const neighbourhoodName = await findNearestName(database, point, IS_NEIGHBOURHOOD);
  const townName = (await findNearestCity(database, point))?.name ?? null;
  return {areaName: neighbourhoodName ?? townName, townName};
}
