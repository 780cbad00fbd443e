import {selectCurrentUserId} from '../store/session/selectors';
import type {StoredPlan} from '../types/StoredPlan';
import {useAppSelector} from './useStore';

export type PlanRole = 'host' | 'attendee' | 'nonMember';

/** Returns the viewer's relation to `plan`. A user who left is a non-member again. */
export function usePlanRole({hostId, rsvpState}: StoredPlan): PlanRole {
  if (hostId === useAppSelector(selectCurrentUserId)) return 'host';
  return rsvpState === 'going' ? 'attendee' : 'nonMember';
}
