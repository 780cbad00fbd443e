import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {isolateText} from '@nowish/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsPlanLive} from '../../hooks/useIsPlanLive';
import {useMessageSummary} from '../../hooks/useMessageSummary';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectOpenChat} from '../../store/chat/selectors';
import type {StoredChatSummary} from '../../store/chat/slice';
import {selectCurrentMinuteMs} from '../../store/device/selectors';
import type {RootState} from '../../store/rootReducer';
import {selectMessageDraft, selectPlanQueue} from '../../store/sendQueue/selectors';
import {CATEGORY_EMOJI, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import Icon from '../shared/Icon';
import IconTile from '../shared/IconTile';
import StatusPill from '../shared/StatusPill';
import Touchable from '../shared/Touchable';
import ChatStatusPill from './ChatStatusPill';

interface ChatListRowProps {
  plan: StoredPlan;
  summary: StoredChatSummary | null;
  unreadCount: number;
}

export default memo(function ChatListRow({
  plan,
  summary,
  unreadCount,
}: ChatListRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const isLive = useIsPlanLive(plan);
  const {lastMessage, isMuted} = summary ?? {};
  const messagePreview =
    useMessageSummary(lastMessage) ?? t(summary ? 'chatList.noMessages' : 'chatList.openChat');
  // The draft and the queue of the open chat are not selected, so that they do not render this covered row.
  const isOpen = (state: RootState): boolean => selectOpenChat(state)?.planId === plan.id;
  const draftText = useAppSelector(state => {
    const {text, photo} = selectMessageDraft(state, plan.id);
    return (!isOpen(state) && (text.trim() || (photo && t('chat.photo')))) || null;
  });
  const preview =
    draftText && unreadCount === 0
      ? t('chatList.draft', {text: isolateText(draftText)})
      : messagePreview;
  const queue = useAppSelector(
    state => (isOpen(state) ? [] : selectPlanQueue(state, plan.id)),
    shallowEqual,
  );
  const rejectedCount = queue.filter(message => message.rejectionReason !== null).length;
  const queueLabel =
    rejectedCount > 0
      ? t('chatList.rejectedCount', {count: rejectedCount})
      : queue.length > 0 && t('chatList.waitingCount', {count: queue.length});
  const pitch = plan.pitch || t('planDetail.removedPitch');
  const isHighlighted = unreadCount > 0 && !isMuted;
  const labelParts = [
    pitch,
    preview,
    unreadCount > 0 && t('chatList.unread', {count: unreadCount}),
    queueLabel,
    isMuted && t('chat.muted'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', {planId: plan.id})}
      style={styles.row}>
      <IconTile icon={CATEGORY_EMOJI[plan.category]} size={48} tone={isLive ? 'accent' : 'muted'} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText
            variant="row"
            color={isLive ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.text}>
            {pitch}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color={isHighlighted ? 'accentText' : 'secondary'}>
              {formatter.formatTimestamp(Date.parse(lastMessage.sentAt), nowMs)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant={isHighlighted ? 'chip' : 'secondary'}
            numberOfLines={1}
            style={styles.text}>
            {preview}
          </AppText>
          {isMuted ? (
            <Icon icon={faBellSlash} size={14} color="secondary" />
          ) : (
            <Badge count={unreadCount} />
          )}
        </View>
        <View style={styles.pills}>
          <ChatStatusPill plan={plan} />
          {queueLabel && (
            <StatusPill
              tone={rejectedCount > 0 ? 'danger' : 'neutral'}
              icon={rejectedCount > 0 ? faCircleExclamation : faClock}
              label={queueLabel}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.md,
      backgroundColor: colors.card,
    },
    content: {flex: 1, gap: SPACING.xs},
    line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    pills: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
    text: {flex: 1},
  });
