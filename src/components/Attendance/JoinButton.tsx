import {hasRemainingCapacity, isApprovalRequired, isAwaitingApproval} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectPlan} from '../../store/plans/selectors';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import CapacityAlertButton from './CapacityAlertButton';

interface JoinButtonProps {
  plan: StoredPlan;
  size?: 'regular' | 'compact';
  guestCount?: number;
}

const STATE_LABEL_KEYS = {
  host: 'attendance.hosting',
  attendee: 'attendance.going',
  nonMember: 'joinRequest.asked',
} as const;

/** Join, or what replaces it: Ask, the viewer's role or the capacity alert. Empty once the plan is over. */
export default function JoinButton({
  plan,
  size = 'compact',
  guestCount,
}: JoinButtonProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
  const join = useCommand(api.joinPlan, {scope: plan.id});
  const store = useAppStore();
  const isGoing = (): boolean => selectPlan(store.getState(), plan.id)?.rsvpState === 'going';
  const isCompact = size === 'compact';

  if (!isLive) return null;
  if (role !== 'nonMember' || isAwaitingApproval(plan))
    return (
      <Button
        label={t(STATE_LABEL_KEYS[role])}
        variant="tinted"
        size={size}
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
      />
    );
  if (isApprovalRequired(plan))
    return (
      <Button
        label={t(isCompact ? 'joinRequest.askShort' : 'audience.label.approval')}
        variant={isCompact ? 'accentOutlined' : 'filled'}
        size={size}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id, action: 'ask'})}
      />
    );
  if (!hasRemainingCapacity(plan) && !join.isPending)
    return <CapacityAlertButton plan={plan} size={size} />;
  return (
    <Button
      label={t('attendance.join')}
      size={size}
      isBusy={join.isPending}
      isDisabled={isOffline}
      onPress={() => join.run({planId: plan.id, guestCount}, {isApplied: isGoing})}
    />
  );
}
