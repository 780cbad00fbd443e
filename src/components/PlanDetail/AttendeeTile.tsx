import type {UserSummary} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {SPACING, useTheme} from '../../theme';
import {ARRIVAL_APPEARANCE} from '../Attendance/arrivalAppearance';
import ArrivalLabel from '../Attendance/ArrivalLabel';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import type {AttendeeStatusProps} from './AttendeeStatus';

interface AttendeeTileProps extends AttendeeStatusProps {
  user: UserSummary;
  style: StyleProp<ViewStyle>;
}

const BADGE_SIZE = 22;

export default function AttendeeTile({
  user,
  isHost,
  guestCount,
  arrivalStatus,
  style,
}: AttendeeTileProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const isCurrentUser = useCurrentUser().id === user.id;
  const name = isCurrentUser ? t('common.you') : user.displayName;
  const arrival = arrivalStatus && ARRIVAL_APPEARANCE[arrivalStatus];
  const labelParts = [
    name,
    isHost && t('attendees.host'),
    guestCount > 0 && t('guests.count', {count: guestCount}),
    arrival && t(arrival.labelKey),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(' ')}
      onPress={() => navigation.push('Profile', {userId: user.id})}
      style={style}>
      <View style={styles.avatar}>
        <Avatar user={user} size={44} />
        {arrival && (
          <View
            style={[
              styles.badge,
              styles.arrivalBadge,
              {backgroundColor: colors[arrival.color], borderColor: colors.card},
            ]}>
            <Icon icon={arrival.icon} size={10} color="card" />
          </View>
        )}
        {guestCount > 0 && (
          <View
            style={[
              styles.badge,
              styles.guestBadge,
              {backgroundColor: colors.text, borderColor: colors.card},
            ]}>
            <AppText
              variant="pill"
              color="card"
              allowFontScaling={false}>{`+${guestCount}`}</AppText>
          </View>
        )}
      </View>
      <AppText variant="strongCaption" numberOfLines={1} isCentered>
        {name.split(' ')[0]}
      </AppText>
      {isHost && !isCurrentUser && (
        <AppText variant="caption" numberOfLines={1} isCentered>
          {t('attendees.host')}
        </AppText>
      )}
      {arrivalStatus && (
        <AppText variant="caption" isCentered>
          <ArrivalLabel status={arrivalStatus} />
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {alignSelf: 'center', marginBottom: SPACING.xs},
  badge: {
    position: 'absolute',
    right: -SPACING.sm,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
  },
  arrivalBadge: {top: -SPACING.xs},
  guestBadge: {bottom: -SPACING.xs},
});
