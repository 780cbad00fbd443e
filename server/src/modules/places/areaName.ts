import type {Coordinates} from '@nowish/contract';
import type {Database} from '../../db/database';
import {findNearestCity} from './cityQueries';

export interface AreaNames {
  /** The nearest neighbourhood, else the town. Never a venue. */
  areaName: string | null;
  townName: string | null;
}

export async function findAreaNames(database: Database, point: Coordinates): Promise<AreaNames> {
  const townName = (await findNearestCity(database, point))?.name ?? null;
  return {areaName: townName, townName};
}
