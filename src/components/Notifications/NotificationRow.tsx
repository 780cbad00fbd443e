import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faChair} from '@fortawesome/free-solid-svg-icons/faChair';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type {Notification, NotificationType} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {linkOpened} from '../../store/navigation/slice';
import {SPACING, useThemedStyles, type Theme, type Tone} from '../../theme';
import {getNotificationLink} from '../../utils/notificationLink';
import AppText from '../shared/AppText';
import type {IconDefinition} from '../shared/Icon';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
}

const TILES: Record<NotificationType, {icon: IconDefinition; tone?: Tone}> = {
  plan_joined: {icon: faUserPlus},
  attendee_left: {icon: faUserMinus, tone: 'muted'},
  chat_message: {icon: faComment},
  plan_cancelled: {icon: faCalendarXmark, tone: 'danger'},
  plan_updated: {icon: faPen},
  removed_from_plan: {icon: faCalendarXmark, tone: 'muted'},
  plan_reminder: {icon: faClock},
  capacity_available: {icon: faChair},
  nearby_plan: {icon: faLocationDot},
};

export default function NotificationRow({
  notification,
  isUnread,
}: NotificationRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const {type, title, body, createdAt} = notification;
  const time = formatter.formatTimestamp(Date.parse(createdAt), nowMs);
  return (
    <ListRow
      aria-label={[isUnread && t('notifications.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      title={title}
      titleLineCount={3}
      subtitle={body}
      subtitleLineCount={3}
      leading={<IconTile {...TILES[type]} size={40} />}
      trailing={
        <View style={styles.status}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.3}
            color={isUnread ? 'accentText' : 'secondary'}>
            {time}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      }
      hasChevron={false}
      onPress={() => dispatch(linkOpened(getNotificationLink(notification)))}
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    status: {alignItems: 'flex-end', gap: SPACING.sm},
    unreadDot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent},
  });
