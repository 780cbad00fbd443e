import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePlanRole} from '../../hooks/usePlanRole';
import {useUsers} from '../../hooks/useUsers';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import ArrivalStatusChips from '../Attendance/ArrivalStatusChips';
import GoingCount from '../Attendance/GoingCount';
import AppText from '../shared/AppText';
import AvatarStack from '../shared/AvatarStack';
import Button from '../shared/Button';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import AttendeeTile from './AttendeeTile';
import CapacityBar from './CapacityBar';

interface AttendanceCardProps {
  plan: StoredPlan;
}

const MAX_TILE_COUNT = 12;

export default function AttendanceCard({plan}: AttendanceCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const role = usePlanRole(plan);
  const isLive = useIsPlanLive(plan);
  const attendees = useUsers(plan.attendeeIds);
  const arrivalStatuses = useArrivalStatuses(plan);
  const isGoing = plan.rsvpState === 'going';

  function openAttendeeList(): void {
    navigation.navigate('Attendees', {planId: plan.id});
  }

  return (
    <Card isPadded={false}>
      <View style={styles.content}>
        <View style={styles.header}>
          <GoingCount plan={plan} variant="detail" />
          {isGoing && plan.goingCount > 1 && (
            <Button
              label={t(role === 'host' && isLive ? 'attendees.manage' : 'attendees.seeAll')}
              variant="text"
              size="small"
              onPress={openAttendeeList}
            />
          )}
          {!isGoing && plan.goingCount > 0 && (
            <Touchable aria-label={t('attendees.title')} onPress={openAttendeeList}>
              <AvatarStack users={attendees} totalCount={plan.goingCount} />
            </Touchable>
          )}
        </View>
        {isLive && plan.capacity !== null && (
          <CapacityBar goingCount={plan.goingCount} capacity={plan.capacity} />
        )}
        {isGoing && (
          <View style={styles.tiles}>
            {attendees.slice(0, MAX_TILE_COUNT).map(user => (
              <AttendeeTile
                key={user.id}
                user={user}
                isHost={user.id === plan.hostId}
                arrivalStatus={arrivalStatuses?.[user.id]}
              />
            ))}
          </View>
        )}
        {!isGoing && isLive && (
          <View style={styles.hint}>
            <Icon icon={faLock} size={11} color="secondary" />
            <AppText variant="secondary" style={styles.hintText}>
              {t('planDetail.joinToChat')}
            </AppText>
          </View>
        )}
      </View>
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
    tiles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: SPACING.md,
      paddingTop: 10,
      paddingBottom: SPACING.md,
    },
    hint: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingTop: 10,
      paddingBottom: SPACING.md,
    },
    hintText: {flex: 1},
    arrivalChips: {
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderTopWidth: SIZES.hairline,
      borderTopColor: colors.border,
    },
  });
