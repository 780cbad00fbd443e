import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectIsOffline} from '../../store/connectivity/selectors';
import type {StoredPlan} from '../../types/StoredPlan';
import {getOtherAttendeeCount} from '../../utils/attendance';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import ButtonRow from '../shared/ButtonRow';
import ChatButton from './ChatButton';
import JoinActions from './JoinActions';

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

  if (!isLive)
    return (
      <>
        <AppText variant="secondary" isCentered>
          {t(plan.cancelledAt === null ? 'planDetail.endedNotice' : 'planDetail.cancelledNotice')}
        </AppText>
        <ButtonRow>
          {role !== 'nonMember' && <ChatButton planId={plan.id} isPrimary={false} />}
          {role === 'host' ? (
            <Button
              label={t('planDetail.postAgain')}
              icon={faRotateRight}
              variant={plan.groupOffer || plan.hasSuccessor ? 'outlined' : 'filled'}
              onPress={() => navigation.navigate('PlanForm', {repostPlanId: plan.id})}
            />
          ) : (
            <Button
              label={t('planDetail.findOtherPlans')}
              variant={plan.groupOffer ? 'outlined' : 'filled'}
              onPress={() => navigation.popToTop()}
            />
          )}
        </ButtonRow>
      </>
    );
  if (role === 'host')
    return (
      <View style={styles.hostRow}>
        <Button
          label={t('common.edit')}
          variant="outlined"
          onPress={() => navigation.navigate('PlanForm', {planId: plan.id})}
          isStretched
        />
        <Button
          label={t('planDetail.cancelPlan')}
          variant="dangerOutlined"
          isDisabled={isOffline}
          onPress={onCancelPlan}
          isStretched
        />
        <ChatButton planId={plan.id} isPrimary={getOtherAttendeeCount(plan) > 0} isStretched />
      </View>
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
        <ChatButton planId={plan.id} isPrimary />
      </ButtonRow>
    );
  return <JoinActions plan={plan} />;
}

const styles = StyleSheet.create({
  hostRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
