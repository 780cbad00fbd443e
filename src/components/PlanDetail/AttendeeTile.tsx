import type {UserSummary} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useUsers';
import {SPACING, useTheme} from '../../theme';
import {ARRIVAL_APPEARANCE} from '../Attendance/arrivalAppearance';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';
import AttendeeStatus, {type AttendeeStatusProps} from './AttendeeStatus';

interface AttendeeTileProps extends AttendeeStatusProps {
  user: UserSummary;
}

const WINDOW_WIDTH_PER_COLUMN = 96;
const BADGE_SIZE = 22;

export default function AttendeeTile({
  user,
  isHost,
  arrivalStatus,
}: AttendeeTileProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / (WINDOW_WIDTH_PER_COLUMN * fontScale)));
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const badge = arrivalStatus && ARRIVAL_APPEARANCE[arrivalStatus];
  return (
    <Touchable
      onPress={() => navigation.push('Profile', {userId: user.id})}
      style={[styles.tile, {width: `${100 / columnCount}%`}]}>
      <View style={styles.avatar}>
        <Avatar user={user} size={44} />
        {badge && (
          <View
            style={[
              styles.badge,
              {backgroundColor: colors[badge.color], borderColor: colors.card},
            ]}>
            <Icon icon={badge.icon} size={10} color="card" />
          </View>
        )}
      </View>
      <AppText variant="chip" numberOfLines={1} isCentered>
        {user.id === currentUser.id ? t('common.you') : user.displayName}
      </AppText>
      <AppText variant="caption" isCentered>
        <AttendeeStatus isHost={isHost} arrivalStatus={arrivalStatus} />
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {justifyContent: 'flex-start', paddingHorizontal: 2},
  avatar: {alignSelf: 'center', marginBottom: SPACING.xs},
  badge: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: -SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
  },
});
