import {
  getPlanStartMs,
  getPlanStatus,
  MINUTE_MS,
  type PlanFacts,
  type PlanStatus,
} from '@nowish/contract';
import {selectNowMs} from '../store/device/selectors';
import type {TimeZoneSource} from '../utils/timeZone';
import {useFormatter} from './useFormatter';
import {useAppSelector} from './useStore';
import {useTranslation} from './useTranslation';

export function usePlanStatus(plan: PlanFacts): PlanStatus {
  return useAppSelector(state => getPlanStatus(plan, selectNowMs(state)));
}

/** Returns the countdown, or the label of a started, ended or cancelled plan. */
export function usePlanStatusLabel(
  plan: PlanFacts & TimeZoneSource,
  options?: {isExact: boolean},
): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = usePlanStatus(plan);
  const startMs = getPlanStartMs(plan);
  // Whole minutes, so that the caller renders once a minute.
  const remainingMinutes = useAppSelector(state =>
    Math.round((startMs - selectNowMs(state)) / MINUTE_MS),
  );
  if (status !== 'open' && status !== 'full') return t(`planStatus.${status}`);
  const duration = formatter.formatTimeUntilStart(
    plan,
    startMs - remainingMinutes * MINUTE_MS,
    options,
  );
  return t('planStatus.startsIn', {duration});
}
