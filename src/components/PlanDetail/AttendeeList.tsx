import {LIMITS, type Attendee, type UserSummary} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser, useUsers} from '../../hooks/useUsers';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import GoingCount from '../Attendance/GoingCount';
import AppText from '../shared/AppText';
import Divider from '../shared/Divider';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import AttendeeStatus from './AttendeeStatus';
import Invitees from './Invitees';
import ParticipantRow from './ParticipantRow';
import RemovalSheet from './RemovalSheet';

interface AttendeeListProps {
  plan: StoredPlan;
}

export default function AttendeeList({plan}: AttendeeListProps): React.JSX.Element {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const isLive = useIsPlanLive(plan);
  const arrivalStatuses = useArrivalStatuses(plan);
  const storedAttendees = useUsers(plan.attendeeIds);
  // The stored plan is live and available offline, but lists only its first attendees.
  const pages = usePagedQuery(
    api.listAttendees,
    plan.goingCount > LIMITS.attendeeCount.detail ? {planId: plan.id} : null,
  );
  const removalSheet = useSheet<UserSummary>();
  const attendees = pages.result ? pages.items : storedAttendees;
  const isListComplete = !pages.isLoading && !pages.hasNextPage && !pages.failure;
  const listedCount = attendees.reduce((count, user) => count + 1 + getGuestCount(user), 0);
  const unlistedCount = isListComplete ? plan.goingCount - listedCount : 0;
  const canRemove = isLive && plan.hostId === currentUser.id;

  function getGuestCount({id, guestCount}: UserSummary & Partial<Attendee>): number {
    return guestCount ?? plan.guestCounts[id] ?? 0;
  }

  function renderAttendee({item: user}: {item: UserSummary}): React.JSX.Element {
    return (
      <ParticipantRow
        user={user}
        subtitle={
          <AttendeeStatus
            isHost={user.id === plan.hostId}
            guestCount={getGuestCount(user)}
            arrivalStatus={arrivalStatuses?.[user.id]}
          />
        }
        onRemove={canRemove ? removalSheet.open : undefined}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('attendees.title')} />}>
      <FlashList
        data={attendees}
        keyExtractor={({id}) => id}
        renderItem={renderAttendee}
        ItemSeparatorComponent={Divider}
        onEndReached={pages.fetchNextPage}
        ListHeaderComponent={
          <>
            <GoingCount plan={plan} variant="detail" style={styles.note} />
            <Divider />
          </>
        }
        ListFooterComponent={
          <>
            <Divider />
            <QueryStatus query={pages} rowCount={2} />
            {unlistedCount > 0 && (
              <AppText variant="secondary" style={styles.note}>
                {t('attendees.unlistedCount', {count: unlistedCount})}
              </AppText>
            )}
            {canRemove && plan.previousPlanId !== null && <Invitees plan={plan} />}
          </>
        }
      />
      <RemovalSheet
        planId={plan.id}
        user={removalSheet.target}
        relation="attendee"
        {...removalSheet.props}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.md},
});
