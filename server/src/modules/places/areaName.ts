import type {Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {buildChordKm, type Center} from './earthPoint';
import {buildNearbyCities, findNearestCity} from './nearestCity';

// A more distant place would be misleading in "Near <place>" or "Around <neighbourhood>".
const NEARBY_RADIUS_KM = 2;
const LABEL_CITY_CANDIDATE_COUNT = 5;
const IS_NEIGHBOURHOOD = sql`place_type = 'neighbourhood'`;

export interface AreaNames {
  /** The nearest neighbourhood, else the town. Never a venue. */
  areaName: string | null;
  townName: string | null;
}

function buildNearestName(
  center: Center,
  condition: RawBuilder<unknown>,
): RawBuilder<{name: string}> {
  return sql`
    select name from (
      select name, ${buildChordKm(center)} as chord_km from places where ${condition}
      order by chord_km limit 1
    ) place
    where chord_km <= ${sql.lit(NEARBY_RADIUS_KM)}`;
}

export async function findNearestName(
  database: Database,
  point: Coordinates,
  condition: RawBuilder<unknown>,
): Promise<string | undefined> {
  return (await buildNearestName(point, condition).execute(database)).rows[0]?.name;
}

/** The next larger area around the aliased search result: its district, its town or its region. */
export function buildAreaName(placeAlias: string): RawBuilder<string | null> {
  const place = sql.table(placeAlias);
  const center = {lat: sql<number>`${place}.lat`, lng: sql<number>`${place}.lng`};
  return sql`coalesce(
    case when ${place}.place_type not in ('neighbourhood', 'town')
      then (${buildNearestName(center, IS_NEIGHBOURHOOD)})
    end,
    (
      select case ${place}.place_type when 'town' then region_name else name end
      from (${buildNearbyCities(center, LABEL_CITY_CANDIDATE_COUNT)}) city limit 1
    )
  )`;
}

export async function findAreaNames(database: Database, point: Coordinates): Promise<AreaNames> {
  const neighbourhoodName = await findNearestName(database, point, IS_NEIGHBOURHOOD);
  const townName = (await findNearestCity(database, point))?.name ?? null;
  return {areaName: neighbourhoodName ?? townName, townName};
}
