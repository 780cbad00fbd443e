import {Pressable, StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {getTint, RADII, SIZES, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {useOptionProps} from './messageActions';
import MessageText from './MessageText';
import QuoteBlock from './QuoteBlock';
import QuoteButton from './QuoteButton';

interface MessageBubbleProps {
  entry: ChatEntry;
  isOwn: boolean;
}

const TAIL_RADIUS = 6;

function RemovalText(): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <AppText color="secondary" style={styles.removed}>
      {t('chat.removedMessage')}
    </AppText>
  );
}

/** The quote and the text of a message. Empty for a photo that has neither. */
export default function MessageBubble({
  entry,
  isOwn,
}: MessageBubbleProps): React.JSX.Element | null {
  const styles = useThemedStyles(createStyles);
  const optionProps = useOptionProps(entry);
  const isQueued = isQueuedMessage(entry);
  const isSent = isOwn && !isQueued;
  const shape = [styles.bubble, isOwn ? styles.ownTail : styles.receivedTail];
  const quoteSource = isQueued ? entry.replyToMessageId : entry.replyTo;

  if (!isQueued && entry.messageType === 'removed') {
    return (
      <View style={[shape, styles.text]}>
        <RemovalText />
      </View>
    );
  }
  if (!entry.text && !quoteSource) return null;
  return (
    <View style={[shape, styles.received, isSent && styles.sent, isQueued && styles.queued]}>
      {quoteSource && (
        <QuoteButton entry={entry}>
          <QuoteBlock planId={entry.planId} source={quoteSource} style={isOwn && styles.received} />
        </QuoteButton>
      )}
      {entry.text ? (
        // The text has no button role, because it can contain links.
        <Pressable {...optionProps} style={({pressed}) => [styles.text, pressed && styles.pressed]}>
          <MessageText text={entry.text} color={isSent ? 'onAccent' : 'text'} />
        </Pressable>
      ) : null}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '100%',
      borderRadius: RADII.bubble,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
    },
    receivedTail: {borderBottomLeftRadius: TAIL_RADIUS},
    ownTail: {borderBottomRightRadius: TAIL_RADIUS},
    received: {backgroundColor: colors.card},
    sent: {borderColor: colors.accent, backgroundColor: colors.accent},
    queued: {borderColor: colors.accent, backgroundColor: getTint(colors.accent)},
    text: {paddingHorizontal: 14, paddingVertical: 9},
    removed: {fontStyle: 'italic'},
    pressed: {opacity: 0.6},
  });
