import {isPlanLive, type PlanFacts} from '@nowish/contract';
import {selectNowMs} from '../store/device/selectors';
import {useAppSelector} from './useStore';

export function useIsPlanLive(plan: PlanFacts): boolean {
  return useAppSelector(state => isPlanLive(plan, selectNowMs(state)));
}
