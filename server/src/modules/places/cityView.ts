import type {City} from '@nowish/contract';
import type {Selectable} from 'kysely';
import type {Tables} from '../../db/tables';
import {getUtcOffsetMin} from './timeZone';

export type CityRow = Selectable<Tables['cities']>;

export function serializeCity(
  {id, name, regionName, countryCode, lat, lng, timeZone}: CityRow | City,
  now: Date,
): City {
  const utcOffsetMin = getUtcOffsetMin(timeZone, now);
  return {id: String(id), name, regionName, countryCode, lat, lng, timeZone, utcOffsetMin};
}
