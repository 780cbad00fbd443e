import {getApproximatePin, isStartTimeAllowed, type PlanPlaceInput} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {createFieldError} from '../../errors';
import {claimMedia} from '../media/claimMedia';
import {getTimeZone} from '../places/timeZone';
import type {PlanRow} from '../../db/planRow';

type PlaceColumns = Pick<
  PlanRow,
  'placeName' | 'lat' | 'lng' | 'geohash' | 'isApproximate' | 'timeZone'
>;

/** The exact position of an approximate place is discarded here, whatever the client sent. */
export function getPlaceColumns(place: PlanPlaceInput): PlaceColumns {
  const pin = place.isApproximate ? getApproximatePin(place) : place;
  return {
    placeName: place.name,
    lat: pin.lat,
    lng: pin.lng,
    geohash: encodeGeohash(pin),
    isApproximate: place.isApproximate,
    timeZone: getTimeZone(pin),
  };
}

export function assertStartAllowed(startAt: Date, now: Date): void {
  if (!isStartTimeAllowed(startAt.getTime(), now.getTime())) {
    throw createFieldError('startAt', 'validation.startRange');
  }
}

export async function claimCover(
  transaction: Transaction,
  context: RequestContext,
  coverUrl: string | null,
): Promise<string | null> {
  return coverUrl && claimMedia(transaction, context, coverUrl, 'public', 'coverUrl');
}
