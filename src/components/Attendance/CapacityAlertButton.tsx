import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {useCommand} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';

interface CapacityAlertButtonProps {
  plan: StoredPlan;
  size: 'regular' | 'compact';
}

export default function CapacityAlertButton({
  plan,
  size,
}: CapacityAlertButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const update = useCommand(
    plan.hasCapacityAlert ? api.deleteCapacityAlert : api.createCapacityAlert,
    {scope: plan.id},
  );
  const action = plan.hasCapacityAlert ? 'disable' : 'enable';
  const icon = plan.hasCapacityAlert ? faBellSlash : faBell;
  return (
    <Button
      label={size === 'compact' ? t(`capacityAlert.${action}Short`) : t(`capacityAlert.${action}`)}
      icon={size === 'compact' ? undefined : icon}
      variant={plan.hasCapacityAlert || size === 'compact' ? 'outlined' : 'filled'}
      size={size}
      isBusy={update.isPending}
      isDisabled={isOffline}
      onPress={() => update.run({planId: plan.id})}
    />
  );
}
