import {hasRemainingCapacity, isApprovalRequired, isAwaitingApproval} from '@nowish/contract';
import {View} from 'react-native';
import {useCommand} from '../../hooks/useCommand';
import {useScreenState} from '../../hooks/useScreenState';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import type {StoredPlan} from '../../types/StoredPlan';
import {getGuestCapacity} from '../../utils/attendance';
import GuestRow from '../Attendance/GuestRow';
import JoinButton from '../Attendance/JoinButton';
import AppText from '../shared/AppText';
import Button from '../shared/Button';

interface JoinActionsProps {
  plan: StoredPlan;
}

/** The footer of a live plan for a viewer who is not going. */
export default function JoinActions({plan}: JoinActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const withdrawal = useCommand(api.withdrawJoinRequest, {scope: plan.id});
  const [guestCount, setGuestCount] = useScreenState('guestCount', 0);
  const isFull = !hasRemainingCapacity(plan);
  const guestCapacity = getGuestCapacity(plan.capacity, plan.goingCount, plan.maxGuestCount);
  const hasGuestRow = !isFull && !isApprovalRequired(plan) && guestCapacity + guestCount > 0;

  if (isAwaitingApproval(plan))
    return (
      <>
        <View>
          <AppText variant="row" isCentered>
            {t('joinRequest.waiting')}
          </AppText>
          <AppText variant="secondary" isCentered>
            {t('joinRequest.waitingHint')}
          </AppText>
        </View>
        <Button
          label={t('joinRequest.withdraw')}
          variant="outlined"
          isBusy={withdrawal.isPending}
          isDisabled={isOffline}
          onPress={() => withdrawal.run({planId: plan.id})}
        />
      </>
    );
  return (
    <>
      {isFull && (
        <AppText variant="secondary" isCentered>
          {t(plan.hasCapacityAlert ? 'capacityAlert.enabledHint' : 'capacityAlert.fullHint')}
        </AppText>
      )}
      {hasGuestRow && (
        <GuestRow value={guestCount} maxValue={guestCapacity} onChange={setGuestCount} />
      )}
      <JoinButton plan={plan} size="regular" guestCount={guestCount} />
    </>
  );
}
