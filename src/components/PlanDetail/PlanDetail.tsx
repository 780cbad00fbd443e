import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useAppSelector} from '../../hooks/useStore';
import {selectSafetyTipsPlanId} from '../../store/planDetail/selectors';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import Screen from '../shared/Screen';
import AttendanceCard from './AttendanceCard';
import CancelPlanSheet from './CancelPlanSheet';
import CoverPhoto from './CoverPhoto';
import HostPrompt from './HostPrompt';
import HostRow from './HostRow';
import LeaveSheet from './LeaveSheet';
import PlanActions from './PlanActions';
import PlanDetailHeader from './PlanDetailHeader';
import PlanHeading from './PlanHeading';
import SafetyTips from './SafetyTips';
import TimeAndPlaceCard from './TimeAndPlaceCard';
import {usePlanSharing} from './usePlanSharing';

interface PlanDetailProps {
  plan: StoredPlan;
  /** The action that the link to this screen asked for. */
  requestedAction: 'leave' | undefined;
}

export default memo(function PlanDetail({
  plan,
  requestedAction,
}: PlanDetailProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const {shareTimeAndPlace} = usePlanSharing(plan);
  const scrollRef = useRef<ScrollView>(null);
  const [openSheet, setOpenSheet] = useState<'leave' | 'cancel' | null>(null);
  const isGoing = isLive && plan.rsvpState === 'going';
  const hasSafetyTips = useAppSelector(selectSafetyTipsPlanId) === plan.id && isGoing;

  useEffect(() => {
    if (hasSafetyTips) scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [hasSafetyTips]);

  useEffect(() => {
    if (!requestedAction) return;
    if (isGoing && role === 'attendee') setOpenSheet(requestedAction);
    navigation.setParams({action: undefined});
  }, [isGoing, navigation, requestedAction, role]);

  return (
    <Screen
      isScrollable
      isPadded
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={<PlanDetailHeader plan={plan} />}
      footer={
        <PlanActions
          plan={plan}
          onLeave={() => setOpenSheet('leave')}
          onCancelPlan={() => setOpenSheet('cancel')}
        />
      }>
      {hasSafetyTips && <SafetyTips />}
      {plan.coverUrl !== null && <CoverPhoto uri={plan.coverUrl} />}
      <PlanHeading plan={plan} />
      {role === 'host' ? isLive && <HostPrompt plan={plan} /> : <HostRow hostId={plan.hostId} />}
      <TimeAndPlaceCard plan={plan} />
      <AttendanceCard plan={plan} />
      {isGoing && (
        <Button
          label={t('planShare.tellFriend')}
          icon={faShieldHalved}
          variant="text"
          onPress={shareTimeAndPlace}
        />
      )}
      <LeaveSheet
        plan={plan}
        isVisible={isGoing && openSheet === 'leave'}
        onClose={() => setOpenSheet(null)}
      />
      <CancelPlanSheet
        plan={plan}
        isVisible={isGoing && openSheet === 'cancel'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
});
