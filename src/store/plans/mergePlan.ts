import {LIMITS, type Plan, type PlanDetail} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';

/** A list holds only a plan's first attendees, so a longer stored list that starts with them is retained. */
function mergeAttendeeIds(storedIds: string[], listedIds: string[]): string[] {
  const isPrefix =
    listedIds.length === LIMITS.attendeeCount.list &&
    listedIds.every((id, index) => id === storedIds[index]);
  return isPrefix ? storedIds : listedIds;
}

/** Returns `storedPlan` itself when `receivedPlan` is stale or equal, so that no row re-renders. */
export function mergePlan(
  storedPlan: StoredPlan | undefined,
  receivedPlan: Plan & Partial<PlanDetail>,
): StoredPlan {
  if (storedPlan && receivedPlan.version < storedPlan.version) return storedPlan;
  const {host, attendees, status, distanceKm, arrivalStatuses, ...fields} = receivedPlan;
  const receivedIds = attendees.map(({id}) => id);
  const isDetail = arrivalStatuses !== undefined;
  const mergedPlan: StoredPlan = {
    ...fields,
    attendeeIds: isDetail
      ? receivedIds
      : mergeAttendeeIds(storedPlan?.attendeeIds ?? [], receivedIds).slice(0, fields.goingCount),
    arrivalStatuses: arrivalStatuses ?? storedPlan?.arrivalStatuses ?? {},
  };
  return storedPlan && JSON.stringify(storedPlan) === JSON.stringify(mergedPlan)
    ? storedPlan
    : mergedPlan;
}
