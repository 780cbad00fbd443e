import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {isApprovalRequired} from '@nowish/contract';
import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, type ScrollView} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useScreenState} from '../../hooks/useScreenState';
import type {SheetVisibility} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectSafetyTipsPlanId} from '../../store/planDetail/selectors';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE, RADII, SIZES, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import {hasWrapUp} from '../../utils/attendance';
import PinnedMessageBar from '../Chat/PinnedMessageBar';
import Button from '../shared/Button';
import Screen from '../shared/Screen';
import AskSheet from './AskSheet';
import AttendanceCard from './AttendanceCard';
import CancelPlanSheet from './CancelPlanSheet';
import CoverPhoto from './CoverPhoto';
import HostPrompt from './HostPrompt';
import HostRow from './HostRow';
import JoinRequests from './JoinRequests';
import LeaveSheet from './LeaveSheet';
import PlanActions from './PlanActions';
import PlanDetailHeader from './PlanDetailHeader';
import PlanHeading from './PlanHeading';
import PlanInviteSheet from './PlanInviteSheet';
import SafetyTips from './SafetyTips';
import StopInvitationsButton from './StopInvitationsButton';
import StopSeriesButton from './StopSeriesButton';
import TimeAndPlaceCard from './TimeAndPlaceCard';
import WrapUpCard from './WrapUpCard';
import {usePlanSharing} from './usePlanSharing';

interface PlanDetailProps {
  plan: StoredPlan;
  /** The sheet that the link or the button that led to this screen asked for. */
  requestedAction: 'leave' | 'ask' | undefined;
}

type SheetName = 'leave' | 'ask' | 'cancel' | 'invite';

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
  const [openSheet, setOpenSheet] = useScreenState<SheetName | null>('openSheet', null);
  const isGoing = isLive && role !== 'nonMember';
  const isHosting = isLive && role === 'host';
  const hasSafetyTips = useAppSelector(selectSafetyTipsPlanId) === plan.id && isGoing;
  const isSheetAllowed: Record<SheetName, boolean> = {
    leave: isGoing && !isHosting,
    ask: isLive && isApprovalRequired(plan) && !plan.hasJoinRequest,
    cancel: isHosting,
    invite: isGoing,
  };
  if (openSheet && !isSheetAllowed[openSheet]) setOpenSheet(null);
  // A closed sheet still formats its texts and selects its command.
  const [hasOpenedSheet, setHasOpenedSheet] = useState(false);
  if (openSheet && !hasOpenedSheet) setHasOpenedSheet(true);

  useEffect(() => {
    if (hasSafetyTips) scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [hasSafetyTips]);

  useEffect(() => {
    if (!requestedAction) return;
    setOpenSheet(requestedAction);
    navigation.setParams({action: undefined});
  }, [navigation, requestedAction, setOpenSheet]);

  const openInviteSheet = (): void => setOpenSheet('invite');
  const openCancelSheet = (): void => setOpenSheet('cancel');

  function getSheetProps(name: SheetName): SheetVisibility {
    return {isVisible: openSheet === name, onClose: () => setOpenSheet(null)};
  }

  function renderSections(): React.JSX.Element {
    const pinnedMessage = (
      <PinnedMessageBar
        plan={plan}
        lineCount={4}
        onPress={() => navigation.navigate('Chat', {planId: plan.id})}
        style={styles.pinnedMessage}
      />
    );
    if (!isLive && hasWrapUp(plan))
      return (
        <>
          <WrapUpCard plan={plan} />
          <TimeAndPlaceCard plan={plan} />
        </>
      );
    if (isHosting)
      return (
        <>
          <PlanHeading plan={plan} hasThumbnail />
          <JoinRequests plan={plan} />
          <HostPrompt plan={plan} onShare={openInviteSheet} onCancelPlan={openCancelSheet} />
          {pinnedMessage}
          <AttendanceCard plan={plan} />
          <TimeAndPlaceCard plan={plan} />
        </>
      );
    return (
      <>
        {hasSafetyTips && <SafetyTips />}
        {plan.coverUrl !== null && <CoverPhoto uri={plan.coverUrl} />}
        <PlanHeading plan={plan} />
        {role !== 'host' && <HostRow hostId={plan.hostId} />}
        {pinnedMessage}
        <TimeAndPlaceCard plan={plan} />
        <AttendanceCard plan={plan} />
      </>
    );
  }

  return (
    <Screen
      isScrollable
      isPadded
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={<PlanDetailHeader plan={plan} onInvite={openInviteSheet} />}
      footer={
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <PlanActions
            plan={plan}
            onLeave={() => setOpenSheet('leave')}
            onCancelPlan={openCancelSheet}
          />
        </MaxFontScaleContext>
      }>
      {renderSections()}
      {isGoing && (
        <Button
          label={t('planShare.tellFriend')}
          icon={faShieldHalved}
          variant="text"
          onPress={shareTimeAndPlace}
        />
      )}
      {plan.isInvited && plan.groupId === null && role !== 'host' && (
        <StopInvitationsButton planId={plan.id} />
      )}
      {role === 'host' && plan.cancelledAt !== null && plan.isWeekly && !plan.hasSuccessor && (
        <StopSeriesButton planId={plan.id} />
      )}
      <AskSheet plan={plan} {...getSheetProps('ask')} />
      {hasOpenedSheet && (
        <>
          <LeaveSheet plan={plan} {...getSheetProps('leave')} />
          <CancelPlanSheet plan={plan} {...getSheetProps('cancel')} />
          <PlanInviteSheet plan={plan} {...getSheetProps('invite')} />
        </>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingTop: 0},
  pinnedMessage: {borderRadius: RADII.card, borderWidth: SIZES.hairline},
});
