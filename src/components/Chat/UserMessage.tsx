import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import {isQueuedMessage, type ChatRow} from './chatRows';
import DeliveryStatus from './DeliveryStatus';
import {MessageActionsContext} from './messageActions';
import MessageBubble from './MessageBubble';
import MessageHeader from './MessageHeader';
import MessagePhoto from './MessagePhoto';
import MessageTime from './MessageTime';
import ReactionPills from './ReactionPills';
import SenderAvatar from './SenderAvatar';
import SwipeToReply from './SwipeToReply';

export interface UserMessageProps extends ChatRow {
  isHighlighted?: boolean;
}

export default function UserMessage({
  entry,
  timeMs,
  isOwn,
  startsGroup,
  endsGroup,
  isHighlighted,
}: UserMessageProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const {isWritable} = use(MessageActionsContext);
  const isQueued = isQueuedMessage(entry);
  const isReceived = !isQueued && !isOwn;

  return (
    <SwipeToReply
      planId={entry.planId}
      messageId={isWritable && !isQueued && entry.messageType === 'user' ? entry.id : null}
      style={[
        styles.row,
        isOwn && styles.ownRow,
        startsGroup && styles.groupStart,
        isHighlighted && styles.highlighted,
      ]}>
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {isReceived && (
          <View style={styles.avatarColumn}>
            {endsGroup && <SenderAvatar senderId={entry.senderId} />}
          </View>
        )}
        <View style={[styles.content, isOwn && styles.ownRow]}>
          {isReceived && startsGroup && <MessageHeader senderId={entry.senderId} timeMs={timeMs} />}
          {(isQueued ? entry.photo : entry.photoUrl) ? <MessagePhoto entry={entry} /> : null}
          <MessageBubble entry={entry} isOwn={isOwn} />
        </View>
      </View>
      {!isQueued && entry.reactions.length > 0 && (
        <View style={[styles.line, styles.reactions, isOwn && styles.ownLine]}>
          <ReactionPills message={entry} />
        </View>
      )}
      {isQueued && <DeliveryStatus message={entry} />}
      {!isQueued && isOwn && endsGroup && (
        <AppText variant="caption" style={styles.time}>
          <MessageTime timeMs={timeMs} />
        </AppText>
      )}
    </SwipeToReply>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {paddingTop: 2, paddingBottom: 1, paddingLeft: 6, paddingRight: SPACING.md},
    ownRow: {alignItems: 'flex-end'},
    groupStart: {marginTop: 9},
    highlighted: {backgroundColor: colors.accentTint},
    line: {alignSelf: 'stretch', flexDirection: 'row', gap: 2},
    ownLine: {justifyContent: 'flex-end'},
    // The avatar's 44-point target extends upwards, so that it does not make a one-line row taller.
    avatarColumn: {width: SIZES.touchTarget, marginTop: -SPACING.xs, justifyContent: 'flex-end'},
    content: {maxWidth: '78%', alignItems: 'flex-start', gap: 3},
    reactions: {paddingLeft: SIZES.touchTarget + 2},
    time: {paddingTop: 3, paddingHorizontal: SPACING.sm},
  });
