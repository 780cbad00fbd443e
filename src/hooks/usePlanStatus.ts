import {
  getPlanStartMs,
  getPlanStatus,
  MINUTE_MS,
  type PlanFacts,
  type PlanStatus,
} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {selectNowMs} from '../store/device/selectors';
import {useFormatter} from './useFormatter';
import {useAppSelector} from './useStore';

export function usePlanStatus(plan: PlanFacts): PlanStatus {
  return useAppSelector(state => getPlanStatus(plan, selectNowMs(state)));
}

/** Returns the countdown, or the label of a started, ended or cancelled plan. */
export function usePlanStatusLabel(plan: PlanFacts): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const status = usePlanStatus(plan);
  const remainingMinutes = useAppSelector(state =>
    Math.max(1, Math.round((getPlanStartMs(plan) - selectNowMs(state)) / MINUTE_MS)),
  );
  return status === 'open' || status === 'full'
    ? t('planStatus.startsIn', {duration: formatter.formatApproximateDuration(remainingMinutes)})
    : t(`planStatus.${status}`);
}
