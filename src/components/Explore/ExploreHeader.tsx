import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsCityRequired, selectLastCity} from '../../store/location/selectors';
import {PINNED_MAX_FONT_SCALE, SIZES, SPACING} from '../../theme';
import ChatsButton from '../ChatList/ChatsButton';
import NotificationsButton from '../Notifications/NotificationsButton';
import AppText from '../shared/AppText';
import Avatar from '../shared/Avatar';
import Badge from '../shared/Badge';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Touchable from '../shared/Touchable';

/** The width of the four buttons, the chevron and the padding. */
const CONTROLS_WIDTH = 222;
const CHARACTER_WIDTHS = {heading: 12.5, sheetTitle: 9.7};

export default function ExploreHeader(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const user = useCurrentUser();
  const city = useAppSelector(selectLastCity);
  const isCityRequired = useAppSelector(selectIsCityRequired);
  const title = city?.name ?? t(isCityRequired ? 'explore.chooseCity' : 'explore.nearYou');
  const profileLabel = t('explore.ownProfile');
  const characterWidth = (width - CONTROLS_WIDTH) / title.length;
  const variant = characterWidth < CHARACTER_WIDTHS.heading * fontScale ? 'sheetTitle' : 'heading';
  // The title grows with the text size only while it fits one line.
  const maxFontScale = Math.max(1, characterWidth / CHARACTER_WIDTHS[variant]);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('explore.changeCity', {city: title})}
        onPress={() => navigation.navigate('CityPicker')}
        style={styles.city}>
        <AppText
          variant={variant}
          // A second line would split a single word.
          numberOfLines={/[\s-]/.test(title) ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={Math.min(maxFontScale, PINNED_MAX_FONT_SCALE)}
          style={styles.title}>
          {title}
        </AppText>
        <Icon icon={faChevronDown} size={13} color="accentText" />
      </Touchable>
      <IconButton
        icon={faUserGroup}
        label={t('explore.people')}
        onPress={() => navigation.navigate('People')}
      />
      <NotificationsButton />
      <ChatsButton />
      <Touchable
        aria-label={
          user.waitingReportCount > 0
            ? t('moderation.waitingLabel', {label: profileLabel, count: user.waitingReportCount})
            : profileLabel
        }
        onPress={() => navigation.navigate('Profile', {userId: user.id})}
        style={styles.profile}>
        <Avatar user={user} size={32} />
        <Badge count={user.waitingReportCount} style={styles.badge} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  city: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6},
  title: {flexShrink: 1},
  profile: {alignItems: 'center'},
  badge: {position: 'absolute', top: 0, right: 0},
});
