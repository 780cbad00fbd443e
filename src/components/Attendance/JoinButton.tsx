import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {hasRemainingCapacity} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import CapacityAlertButton from './CapacityAlertButton';

interface JoinButtonProps {
  plan: StoredPlan;
  size?: 'regular' | 'compact';
}

/** Join, or what replaces it: the viewer's role, or the capacity alert. Empty if the plan is closed to the viewer. */
export default function JoinButton({
  plan,
  size = 'compact',
}: JoinButtonProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
  const join = useCommand(api.joinPlan, {scope: plan.id});

  if (!isLive || role === 'removed') return null;
  if (role !== 'nonMember')
    return (
      <Button
        label={t(role === 'host' ? 'attendance.hosting' : 'attendance.going')}
        icon={faCheck}
        variant="accentOutlined"
        size={size}
        onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}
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
      onPress={() => join.run({planId: plan.id})}
    />
  );
}
