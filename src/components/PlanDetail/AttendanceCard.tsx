import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {isApprovalRequired} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser, useUsers} from '../../hooks/useUsers';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import ArrivalStatusChips from '../Attendance/ArrivalStatusChips';
import GoingCount from '../Attendance/GoingCount';
import AvatarStack from '../shared/AvatarStack';
import Button from '../shared/Button';
import Card from '../shared/Card';
import Hint from '../shared/Hint';
import Touchable from '../shared/Touchable';
import AttendeeTiles from './AttendeeTiles';
import CapacityBar from './CapacityBar';

interface AttendanceCardProps {
  plan: StoredPlan;
}

export default function AttendanceCard({plan}: AttendanceCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const host = useUser(plan.hostId);
  const attendees = useUsers(plan.attendeeIds);
  const isGoing = role !== 'nonMember';
  const isSummary = plan.accessLevel === 'summary';
  const canManage = role === 'host' && isLive;
  const avatars = (
    <AvatarStack users={attendees} totalCount={plan.goingCount} hasAnonymousAvatars={isSummary} />
  );

  function openAttendeeList(): void {
    navigation.navigate('Attendees', {planId: plan.id});
  }

  function getHint(): string {
    if (isApprovalRequired(plan)) return t('planDetail.approvalHint', {name: host?.displayName});
    return t(isSummary ? 'planDetail.summaryHint' : 'planDetail.joinToChat');
  }

  function renderListAction(): React.ReactNode {
    if (isSummary) return avatars;
    if (!isGoing)
      return (
        plan.goingCount > 0 && (
          <Touchable
            aria-label={t('attendees.title')}
            onPress={openAttendeeList}
            style={styles.avatars}>
            {avatars}
          </Touchable>
        )
      );
    return (
      (plan.goingCount > 1 || (canManage && plan.previousPlanId !== null)) && (
        <Button
          label={t(canManage ? 'attendees.manage' : 'attendees.seeAll')}
          variant="text"
          size="small"
          onPress={openAttendeeList}
        />
      )
    );
  }

  return (
    <Card isPadded={false}>
      <View style={styles.content}>
        <View style={styles.header}>
          <GoingCount plan={plan} variant="detail" />
          {renderListAction()}
        </View>
        {isLive && <CapacityBar plan={plan} />}
        {!isGoing && isLive && <Hint icon={faLock} text={getHint()} style={styles.hint} />}
      </View>
      {isGoing && <AttendeeTiles plan={plan} />}
      <ArrivalStatusChips plan={plan} style={styles.arrivalChips} />
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {paddingHorizontal: 14},
    header: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    avatars: {alignItems: 'flex-end'},
    hint: {paddingTop: 10, paddingBottom: SPACING.md},
    arrivalChips: {
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
    },
  });
