import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {hasRemainingCapacity} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOffline} from '../../store/connectivity/selectors';
import type {StoredPlan} from '../../types/StoredPlan';
import JoinButton from '../Attendance/JoinButton';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';

interface PlanActionsProps {
  plan: StoredPlan;
  onLeave: () => void;
  onCancelPlan: () => void;
}

export default function PlanActions({
  plan,
  onLeave,
  onCancelPlan,
}: PlanActionsProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);

  const chatButton = plan.rsvpState === 'going' && (
    <Button
      label={t('attendance.openChat')}
      icon={faComment}
      variant={isLive && plan.goingCount > 1 ? 'filled' : 'outlined'}
      onPress={() => navigation.navigate('Chat', {planId: plan.id})}
    />
  );

  if (!isLive)
    return (
      <>
        <AppText variant="secondary" isCentered>
          {t(plan.cancelledAt === null ? 'planDetail.endedNotice' : 'planDetail.cancelledNotice')}
        </AppText>
        <ButtonRow>
          {chatButton}
          {role === 'host' ? (
            <Button
              label={t('planDetail.postAgain')}
              icon={faRepeat}
              onPress={() => navigation.navigate('PlanForm', {repostPlanId: plan.id})}
            />
          ) : (
            <Button label={t('planDetail.findOtherPlans')} onPress={() => navigation.popToTop()} />
          )}
        </ButtonRow>
      </>
    );
  if (role === 'host')
    return (
      <>
        {chatButton}
        <ButtonRow>
          <Button
            label={t('common.edit')}
            icon={faPen}
            variant="outlined"
            onPress={() => navigation.navigate('PlanForm', {planId: plan.id})}
          />
          <Button
            label={t('planDetail.cancelPlan')}
            variant="dangerOutlined"
            isDisabled={isOffline}
            onPress={onCancelPlan}
          />
        </ButtonRow>
      </>
    );
  if (role === 'attendee')
    return (
      <ButtonRow>
        <Button
          label={t('planDetail.leave')}
          variant="dangerOutlined"
          isDisabled={isOffline}
          onPress={onLeave}
        />
        {chatButton}
      </ButtonRow>
    );
  return (
    <>
      {!hasRemainingCapacity(plan) && (
        <AppText variant="secondary" isCentered>
          {t(plan.hasCapacityAlert ? 'capacityAlert.enabledHint' : 'capacityAlert.fullHint')}
        </AppText>
      )}
      <JoinButton plan={plan} size="regular" />
    </>
  );
}
