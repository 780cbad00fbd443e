import type {Notification} from '@nowish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import {linkOpened} from '../../store/navigation/slice';
import {SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import IconTile from '../shared/IconTile';
import ListRow from '../shared/ListRow';
import {NOTIFICATION_TILES} from './notificationTiles';

const BODY_LINE_COUNT = 3;

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
}

export default function NotificationRow({
  notification,
  isUnread,
}: NotificationRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {fontScale} = useWindowDimensions();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const {type, title, body, url, createdAt} = notification;
  const time = formatter.formatTimestamp(Date.parse(createdAt), nowMs);
  return (
    <ListRow
      aria-label={[isUnread && t('notifications.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      title={title}
      subtitle={body}
      subtitleLineCount={Math.ceil(BODY_LINE_COUNT * fontScale)}
      leading={<IconTile {...NOTIFICATION_TILES[type]} size={40} />}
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
      onPress={() => dispatch(linkOpened(url))}
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    status: {alignItems: 'flex-end', gap: SPACING.sm},
    unreadDot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent},
  });
