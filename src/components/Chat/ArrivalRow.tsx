import type {ArrivalStatus} from '@nowish/contract';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUsers} from '../../hooks/useUsers';
import {selectCurrentUserId} from '../../store/session/selectors';
import {SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import ArrivalLabel from '../Attendance/ArrivalLabel';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Divider from '../shared/Divider';
import Touchable from '../shared/Touchable';

interface ArrivalRowProps {
  plan: StoredPlan;
}

const STATUS_ORDER: ArrivalStatus[] = ['arrived', 'on_my_way', 'running_late'];
const MAX_NAME_WIDTH = 120;

/** Empty until the arrival window is open and someone has set a status. */
export default memo(function ArrivalRow({plan}: ArrivalRowProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const currentUserId = useAppSelector(selectCurrentUserId);
  const statuses = useArrivalStatuses(plan) ?? {};
  const users = useUsers(Object.keys(statuses));
  if (users.length === 0) return null;
  return (
    <View role="group" aria-label={t('chat.arrivals')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}>
        {STATUS_ORDER.flatMap(status =>
          users
            .filter(user => statuses[user.id] === status)
            .map(user => (
              <Touchable
                key={user.id}
                onPress={() => navigation.push('Profile', {userId: user.id})}
                style={styles.attendee}>
                <Avatar user={user} size={32} />
                <View>
                  <AppText variant="chip" numberOfLines={1} style={styles.name}>
                    {user.id === currentUserId ? t('common.you') : user.displayName}
                  </AppText>
                  <ArrivalLabel status={status} />
                </View>
              </Touchable>
            )),
        )}
      </ScrollView>
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {gap: SPACING.gutter, paddingHorizontal: SPACING.md, paddingVertical: 2},
  attendee: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  name: {maxWidth: MAX_NAME_WIDTH},
});
