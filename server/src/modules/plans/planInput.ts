import {
  getApproximatePin,
  getHiddenPlacePosition,
  HOUR_MS,
  isOverCapacity,
  isStartTimeAllowed,
  LIMITS,
  type PlanPlaceInput,
} from '@nowish/contract';
import {assertLinksAllowed} from '../../access/newAccounts';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import type {PlanRow} from '../../db/planRow';
import {createFieldError} from '../../errors';
import {claimMedia} from '../media/claimMedia';
import {findNeighbourhoodOrTownName} from '../places/areaName';
import {getTimeZone} from '../places/timeZone';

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

/** The name depends only on the cell, so it does not narrow the place down. */
export async function findAreaName(
  transaction: Transaction,
  plan: Pick<PlanRow, 'audience' | 'lat' | 'lng'>,
): Promise<string> {
  if (plan.audience === 'public') return '';
  return (await findNeighbourhoodOrTownName(transaction, getHiddenPlacePosition(plan))) ?? '';
}

/** Null if that time has passed: a host who has only just set the minimum or the start knows the count. */
export function getMinimumWarningTime(
  {startAt, minimumCount}: Pick<PlanRow, 'startAt' | 'minimumCount'>,
  now: Date,
): Date | null {
  const warningAt = new Date(startAt.getTime() - LIMITS.minimumWarningLeadHours * HOUR_MS);
  return minimumCount !== null && warningAt > now ? warningAt : null;
}

export function assertCountsAllowed(
  plan: Pick<PlanRow, 'capacity' | 'goingCount' | 'minimumCount'>,
): void {
  if (isOverCapacity(plan))
    throw createFieldError('capacity', 'validation.capacityBelowGoingCount');
  if (plan.minimumCount !== null && plan.capacity !== null && plan.minimumCount > plan.capacity)
    throw createFieldError('minimumCount', 'validation.minimumAboveCapacity');
}

/** Checks the text of a plan that Explore lists to strangers. */
export async function assertListedTextAllowed(
  transaction: Transaction,
  context: RequestContext,
  {
    audience,
    pitch,
    details,
    placeName,
  }: Pick<PlanRow, 'audience' | 'pitch' | 'details' | 'placeName'>,
): Promise<void> {
  if (audience !== 'invite')
    await assertLinksAllowed(transaction, context, {pitch, details, 'place.name': placeName});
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
