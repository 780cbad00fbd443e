import {hasRemainingCapacity, isApprovalRequired, type Plan} from '@nowish/contract';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {useScreenState} from '../../hooks/useScreenState';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {getGuestCapacity} from '../../utils/attendance';
import JoinFields, {EMPTY_JOIN_INPUT} from '../Attendance/JoinFields';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import InvitationCard from './InvitationCard';
import InvitationFrame from './InvitationFrame';
import {useAcceptance, type InvitationProps} from './useAcceptance';

interface PlanInvitationProps extends InvitationProps {
  plan: Plan;
}

export default function PlanInvitation({
  plan,
  ...invitation
}: PlanInvitationProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
  const {sendAcceptance, setCapacityAlert, isPending, failure} = useAcceptance(invitation);
  const [input, setInput] = useScreenState('joinInput', EMPTY_JOIN_INPUT);
  const isRequest = isApprovalRequired(plan);
  const isFull = !isRequest && !hasRemainingCapacity(plan);
  const joinLabelKey = isFull ? 'capacityAlert.enable' : 'attendance.join';

  function submitInput(): void {
    if (isFull) setCapacityAlert(plan.id);
    else sendAcceptance(input);
  }

  const footer = isLive ? (
    <>
      {isFull && !failure && (
        <AppText variant="secondary" isCentered>
          {t('capacityAlert.fullHint')}
        </AppText>
      )}
      <FailureNotice failure={failure} onRetry={submitInput} />
      <Button
        label={t(isRequest ? 'audience.label.approval' : joinLabelKey)}
        isBusy={isPending}
        isDisabled={isOffline}
        onPress={submitInput}
      />
    </>
  ) : (
    <>
      <AppText variant="secondary" isCentered>
        {t(plan.cancelledAt === null ? 'planDetail.endedNotice' : 'planDetail.cancelledNotice')}
      </AppText>
      <Button label={t('planDetail.findOtherPlans')} onPress={() => navigation.popToTop()} />
    </>
  );

  return (
    <InvitationFrame
      reportTarget={{
        targetType: 'plan',
        targetId: plan.id,
        user: plan.host,
        invitationToken: invitation.token,
      }}
      footer={footer}>
      <InvitationCard plan={plan} />
      {isLive && !isFull && (
        <JoinFields
          value={input}
          hasNote={isRequest}
          maxGuestCount={
            isRequest
              ? plan.maxGuestCount
              : getGuestCapacity(plan.capacity, plan.goingCount, plan.maxGuestCount)
          }
          onChange={setInput}
        />
      )}
    </InvitationFrame>
  );
}
