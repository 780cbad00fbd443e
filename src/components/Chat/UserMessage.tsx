import type {ArrivalStatus} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {SIZES, SPACING} from '../../theme';
import AppText from '../shared/AppText';
import {isQueuedMessage, type ChatEntry, type ChatRow} from './chatRows';
import DeliveryStatus from './DeliveryStatus';
import MessageBubble from './MessageBubble';
import MessageHeader from './MessageHeader';
import MessagePhoto from './MessagePhoto';
import SenderAvatar from './SenderAvatar';

export interface UserMessageProps extends ChatRow {
  arrivalStatus: ArrivalStatus | undefined;
  onOpenOptions: (entry: ChatEntry) => void;
}

export default function UserMessage({
  entry,
  timeMs,
  isOwn,
  startsGroup,
  endsGroup,
  arrivalStatus,
  onOpenOptions,
}: UserMessageProps): React.JSX.Element {
  const formatter = useFormatter();
  const isQueued = isQueuedMessage(entry);
  const isReceived = !isQueued && !isOwn;
  const ownVariant = isQueued ? 'queued' : 'sent';
  const hasOptions = isReceived || !!entry.text || (isQueued && entry.rejectionReason !== null);
  const openOptions = (): void => onOpenOptions(entry);

  return (
    <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart]}>
      {isReceived && (
        <View style={styles.avatarColumn}>
          {endsGroup && <SenderAvatar senderId={entry.senderId} />}
        </View>
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {isReceived && startsGroup && (
          <MessageHeader
            senderId={entry.senderId}
            time={formatter.formatTime(timeMs)}
            arrivalStatus={arrivalStatus}
          />
        )}
        {(isQueued ? entry.photo : entry.photoUrl) ? (
          <MessagePhoto entry={entry} onLongPress={hasOptions ? openOptions : undefined} />
        ) : null}
        {entry.text ? (
          <MessageBubble
            text={entry.text}
            variant={isOwn ? ownVariant : 'received'}
            onOpenOptions={openOptions}
          />
        ) : null}
        {isQueued && (
          <DeliveryStatus rejectionReason={entry.rejectionReason} onOpenOptions={openOptions} />
        )}
        {!isQueued && isOwn && endsGroup && (
          <AppText variant="caption" style={styles.time}>
            {formatter.formatTime(timeMs)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2, paddingTop: 3, paddingLeft: 6, paddingRight: SPACING.md},
  ownRow: {justifyContent: 'flex-end'},
  groupStart: {paddingTop: SPACING.md},
  // The avatar's 44-point target extends upwards, so that it does not make a one-line row taller.
  avatarColumn: {width: SIZES.touchTarget, marginTop: -SPACING.xs, justifyContent: 'flex-end'},
  content: {maxWidth: '78%', alignItems: 'flex-start', gap: 3},
  ownContent: {alignItems: 'flex-end'},
  time: {paddingHorizontal: SPACING.sm},
});
