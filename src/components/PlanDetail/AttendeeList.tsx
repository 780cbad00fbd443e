import {LIMITS, type UserSummary} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useCurrentUser, useUsers} from '../../hooks/useUsers';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import GoingCount from '../Attendance/GoingCount';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Button from '../shared/Button';
import Divider from '../shared/Divider';
import ListRow from '../shared/ListRow';
import QueryStatus from '../shared/QueryStatus';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import AttendeeStatus from './AttendeeStatus';
import RemoveAttendeeSheet from './RemoveAttendeeSheet';

interface AttendeeListProps {
  plan: StoredPlan;
}

export default function AttendeeList({plan}: AttendeeListProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const isLive = useIsPlanLive(plan);
  const isOffline = useAppSelector(selectIsOffline);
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
  const unlistedCount = isListComplete ? plan.goingCount - attendees.length : 0;
  const canRemove = isLive && plan.hostId === currentUser.id;

  const refetchPages = useEffectEvent(() => {
    if (pages.result) pages.refetch();
  });
  useEffect(() => refetchPages(), [plan.goingCount]);

  function renderAttendee({item: user}: {item: UserSummary}): React.JSX.Element {
    const isCurrentUser = user.id === currentUser.id;
    return (
      <ListRow
        title={isCurrentUser ? t('common.you') : user.displayName}
        subtitle={
          <AttendeeStatus
            isHost={user.id === plan.hostId}
            arrivalStatus={arrivalStatuses?.[user.id]}
          />
        }
        leading={<Avatar user={user} />}
        onPress={() => navigation.push('Profile', {userId: user.id})}
        action={
          canRemove &&
          !isCurrentUser && (
            <Button
              aria-label={t('attendees.removeNamed', {name: user.displayName})}
              label={t('attendees.remove')}
              variant="dangerOutlined"
              size="small"
              isDisabled={isOffline}
              onPress={() => removalSheet.open(user)}
            />
          )
        }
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
          </>
        }
      />
      {removalSheet.target && (
        <RemoveAttendeeSheet planId={plan.id} user={removalSheet.target} {...removalSheet.props} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: SPACING.gutter, marginVertical: SPACING.md},
});
