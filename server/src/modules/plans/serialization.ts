import {
  getPlanEndMs,
  getPlanStatus,
  type Attendee,
  type Coordinates,
  type GroupOffer,
  type Plan,
  type PlanDetail,
  type PlanPin,
} from '@nowish/contract';
import type {Config} from '../../config';
import type {OperationContext} from '../../context';
import {encodeGeohash} from '../../db/geography';
import {getPublicMediaUrl} from '../media/urls';
import {serializePinnedMessage} from '../messages/pinnedMessage';
import {getUtcOffsetMin} from '../places/timeZone';
import {serializeUserSummary} from '../users/userSummary';
import type {AttendeeRow, PlanViewRow} from './viewQueries';

// Six decimal places are 11 cm. Further digits do not compress.
const PIN_COORDINATE_SCALE = 1e6;

/** A null `userId` is a viewer with no relation to any plan. */
export type ViewerContext = Pick<OperationContext, 'config' | 'database' | 'now'> & {
  userId: string | null;
};

type PositionRow = Pick<PlanViewRow, 'accessLevel' | 'lat' | 'lng' | 'searchLat' | 'searchLng'>;

export type PinRow = PositionRow &
  Pick<
    PlanViewRow,
    'id' | 'category' | 'startAt' | 'durationMin' | 'goingCount' | 'capacity' | 'version'
  >;

function getVisiblePosition(row: PositionRow): Coordinates {
  return row.accessLevel === 'full'
    ? {lat: row.lat, lng: row.lng}
    : {lat: row.searchLat, lng: row.searchLng};
}

function serializePlace(row: PlanViewRow): Plan['place'] {
  const position = getVisiblePosition(row);
  return row.accessLevel === 'full'
    ? {...position, name: row.placeName, geohash: row.geohash, isApproximate: row.isApproximate}
    : {...position, name: row.areaName, geohash: encodeGeohash(position), isApproximate: true};
}

function serializeGroupOffer({
  rsvpState,
  groupId,
  cancelledAt,
  keptGroup,
}: PlanViewRow): GroupOffer | null {
  if (rsvpState !== 'going' || groupId || cancelledAt || keptGroup?.isExcluded) return null;
  return {
    groupId: keptGroup?.id ?? null,
    groupName: keptGroup?.name ?? null,
    isAccepted: keptGroup?.isMember ?? false,
  };
}

export function serializeAttendee(config: Config, row: AttendeeRow): Attendee {
  return {...serializeUserSummary(config, row), guestCount: row.guestCount};
}

/** The only function that turns a row into a `Plan`. `row.accessLevel` selects what it reveals. */
export function serializePlan({config, now, userId}: ViewerContext, row: PlanViewRow): Plan {
  const attendees = (row.attendees ?? []).map(attendee => serializeAttendee(config, attendee));
  // The host joins first and cannot leave, so is absent only once deleted or suspended.
  const hostRow = row.attendees?.find(({id}) => id === row.hostId);
  const host = hostRow ? serializeUserSummary(config, hostRow) : null;
  const isGoingOrInvited = row.rsvpState === 'going' || row.isInvited;
  return {
    id: row.id,
    hostId: host?.id ?? null,
    host,
    pitch: row.pitch,
    details: row.details,
    category: row.category,
    audience: row.audience,
    accessLevel: row.accessLevel,
    place: serializePlace(row),
    startAt: row.startAt.toISOString(),
    timeZone: row.timeZone,
    utcOffsetMin: getUtcOffsetMin(row.timeZone, row.startAt),
    durationMin: row.durationMin,
    capacity: row.capacity,
    minimumCount: row.minimumCount,
    maxGuestCount: row.maxGuestCount,
    isWeekly: row.isWeekly,
    // The photos of a deleted or suspended account are not served.
    coverUrl: host && getPublicMediaUrl(config, row.coverMediaId),
    status: getPlanStatus(row, now.getTime()),
    goingCount: row.goingCount,
    attendees,
    rsvpState: row.rsvpState,
    guestCount: row.guestCount,
    isInvited: row.isInvited,
    hasCapacityAlert: row.hasCapacityAlert,
    hasJoinRequest: row.hasJoinRequest,
    joinRequestCount: row.joinRequestCount ?? 0,
    canBecomePublic: row.isHost && !row.wasJoined,
    groupId: row.groupName === null ? null : row.groupId,
    groupName: row.groupName,
    groupOffer: serializeGroupOffer(row),
    previousPlanId: isGoingOrInvited ? row.previousPlanId : null,
    hasSuccessor: isGoingOrInvited && row.hasSuccessor,
    pinnedMessage:
      userId === null ? null : serializePinnedMessage(config, row.pinnedMessage, userId),
    distanceKm: null,
    version: row.version,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function serializePlanDetail(context: ViewerContext, row: PlanViewRow): PlanDetail {
  return {...serializePlan(context, row), arrivalStatuses: row.arrivalStatuses ?? {}};
}

export function serializePin(row: PinRow): PlanPin {
  const {lat, lng} = getVisiblePosition(row);
  return {
    id: row.id,
    lat: Math.round(lat * PIN_COORDINATE_SCALE) / PIN_COORDINATE_SCALE,
    lng: Math.round(lng * PIN_COORDINATE_SCALE) / PIN_COORDINATE_SCALE,
    startAt: row.startAt.toISOString(),
    endAt: new Date(getPlanEndMs(row)).toISOString(),
    category: row.category,
    capacity: row.capacity,
    goingCount: row.goingCount,
    version: row.version,
    isPlaceHidden: row.accessLevel !== 'full',
  };
}
