import type {Coordinates, ReverseGeocodeResult} from '@nowish/contract';
import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {defineNameLookup} from './areaName';
import {serializeCity} from './cityView';
import {findNearestCity} from './nearestCity';
import {getTimeZone, getUtcOffsetMin} from './timeZone';

// Members name a meeting point, so it could be a house number. A street's point is only its middle.
const CAN_NAME_PIN = sql`place_type not in ('street', 'meetingPoint')`;

const findPinName = defineNameLookup('select_pin_name', CAN_NAME_PIN);

export async function reverseGeocode(
  {database, now}: OperationContext,
  point: Coordinates,
): Promise<ReverseGeocodeResult> {
  const [placeName, city] = await Promise.all([
    findPinName(database, point),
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
