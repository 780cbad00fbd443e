import type {Coordinates, ReverseGeocodeResult} from '@nowish/contract';
import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {findNearestName} from './areaName';
import {serializeCity} from './cityView';
import {findNearestCity} from './nearestCity';
import {getTimeZone, getUtcOffsetMin} from './timeZone';

// Members name a meeting point, so it could be a house number. A street's point is only its middle.
const CAN_NAME_PIN = sql`place_type not in ('street', 'meetingPoint')`;

export async function reverseGeocode(
  {database, now}: OperationContext,
  point: Coordinates,
): Promise<ReverseGeocodeResult> {
  const [placeName, city] = await Promise.all([
    findNearestName(database, point, CAN_NAME_PIN),
    findNearestCity(database, point),
  ]);
  const timeZone = getTimeZone(point);
  return {
    nearestName: placeName ?? city?.name ?? null,
    city: city ? serializeCity(city, now) : null,
    timeZone,
    utcOffsetMin: getUtcOffsetMin(timeZone, now),
  };
}
