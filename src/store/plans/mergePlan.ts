import {LIMITS, type Plan, type PlanDetail} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';

type AttendeeFields = Pick<StoredPlan, 'attendeeIds' | 'guestCounts'>;

function getAttendeeFields({attendees}: Plan): AttendeeFields {
  return {
    attendeeIds: attendees.map(({id}) => id),
    guestCounts: Object.fromEntries(
      attendees
        .filter(({guestCount}) => guestCount > 0)
        .map(({id, guestCount}) => [id, guestCount]),
    ),
  };
}

/** A list holds only a plan's first attendees, so a longer stored list that starts with them is retained. */
function mergeListedAttendees(storedPlan: StoredPlan, listedPlan: Plan): AttendeeFields {
  const listed = getAttendeeFields(listedPlan);
  const isPrefix =
    listed.attendeeIds.length === LIMITS.attendeeCount.list &&
    listed.attendeeIds.every(
      (id, index) =>
        id === storedPlan.attendeeIds[index] &&
        listed.guestCounts[id] === storedPlan.guestCounts[id],
    );
  if (!isPrefix) return listed;
  const attendeeIds = storedPlan.attendeeIds.slice(0, listedPlan.goingCount);
  return {attendeeIds, guestCounts: storedPlan.guestCounts};
}

/** Returns `storedPlan` itself when `receivedPlan` is stale or equal, so that no row re-renders. */
export function mergePlan(
  storedPlan: StoredPlan | undefined,
  receivedPlan: Plan & Partial<PlanDetail>,
): StoredPlan {
  if (storedPlan && receivedPlan.version < storedPlan.version) return storedPlan;
  const {host, attendees, status, distanceKm, arrivalStatuses, ...fields} = receivedPlan;
  const isDetail = arrivalStatuses !== undefined;
  const mergedPlan: StoredPlan = {
    ...fields,
    ...(isDetail || !storedPlan
      ? getAttendeeFields(receivedPlan)
      : mergeListedAttendees(storedPlan, receivedPlan)),
    // No event updates this copy when the message that it quotes is deleted.
    pinnedMessage: fields.pinnedMessage && {...fields.pinnedMessage, replyTo: null},
    arrivalStatuses: arrivalStatuses ?? storedPlan?.arrivalStatuses ?? {},
  };
  return storedPlan && JSON.stringify(storedPlan) === JSON.stringify(mergedPlan)
    ? storedPlan
    : mergedPlan;
}
