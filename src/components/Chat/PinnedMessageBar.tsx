import {faThumbtack} from '@fortawesome/free-solid-svg-icons/faThumbtack';
import {isolateText} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {selectPendingChanges} from '../../store/chat/selectors';
import {selectCurrentUserId} from '../../store/session/selectors';
import {getTint, SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface PinnedMessageBarProps {
  plan: StoredPlan;
  onPress: (sequenceNumber: number) => void;
  lineCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Empty unless the plan has a pinned message that the viewer can read. */
export default function PinnedMessageBar({
  plan,
  onPress,
  lineCount,
  style,
}: PinnedMessageBarProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const message = plan.pinnedMessage;
  const host = useUser(plan.hostId);
  const isHost = useAppSelector(selectCurrentUserId) === plan.hostId;
  const isDeleted = useAppSelector(
    state => message && selectPendingChanges(state)[message.id] === 'deleted',
  );
  if (!message || isDeleted) return null;
  const name = host ? isolateText(host.displayName) : t('common.deletedUser');
  return (
    <Touchable onPress={() => onPress(message.sequenceNumber)} style={[styles.bar, style]}>
      <Icon icon={faThumbtack} color="accentText" />
      <View style={styles.content}>
        <AppText variant="caption" color="accentText" numberOfLines={1} style={styles.title}>
          {isHost ? t('chat.pinnedByYou') : t('chat.pinnedBy', {name})}
        </AppText>
        <AppText variant="secondary" color="text" numberOfLines={lineCount}>
          {message.text || t('chat.photo')}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: SIZES.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.sm,
      backgroundColor: getTint(colors.accent),
    },
    content: {flex: 1},
    title: {fontWeight: '700'},
  });
