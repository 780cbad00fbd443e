import {isArrivalWindowOpen} from '@nowish/contract';
import {selectNowMs} from '../store/device/selectors';
import type {StoredPlan} from '../types/StoredPlan';
import {useAppSelector} from './useStore';

/** Returns the statuses by user id, or null unless the viewer is going and the arrival window is open. */
export function useArrivalStatuses(plan: StoredPlan): StoredPlan['arrivalStatuses'] | null {
  const isWindowOpen = useAppSelector(state => isArrivalWindowOpen(plan, selectNowMs(state)));
  return isWindowOpen && plan.rsvpState === 'going' ? plan.arrivalStatuses : null;
}
