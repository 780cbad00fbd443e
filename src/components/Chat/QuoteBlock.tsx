import {isolateText} from '@nowish/contract';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useUser} from '../../hooks/useUsers';
import {findMessage, selectShownHistory} from '../../store/chat/selectors';
import {selectCurrentUserId} from '../../store/session/selectors';
import {RADII, useThemedStyles, type Theme} from '../../theme';
import type {StoredMessage} from '../../types/StoredMessage';
import AppText from '../shared/AppText';

interface QuoteBlockProps {
  planId: string;
  /** The server's quote, or the id of the message that a draft or a queued message replies to. */
  source: NonNullable<StoredMessage['replyTo']> | string;
  style?: StyleProp<ViewStyle>;
}

export default function QuoteBlock({planId, source, style}: QuoteBlockProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const quote = typeof source === 'string' ? undefined : source;
  const message = useAppSelector(state =>
    typeof source === 'string' ? findMessage(selectShownHistory(state, planId), source) : undefined,
  );
  const senderId = quote?.sender?.id ?? message?.senderId ?? null;
  const sender = useUser(senderId) ?? quote?.sender;
  const isOwn = useAppSelector(selectCurrentUserId) === senderId;
  const content =
    (quote ?? message)?.text || ((quote?.hasPhoto || message?.photoUrl) && t('chat.photo'));
  const name = sender ? isolateText(sender.displayName) : t('common.deletedUser');

  return (
    <View style={[styles.block, style]}>
      <View style={styles.bar} />
      {content ? (
        <AppText variant="compactButton" numberOfLines={1}>
          {isOwn ? t('common.you') : name}
        </AppText>
      ) : null}
      <AppText variant="secondary" numberOfLines={2} style={!content && styles.unavailable}>
        {content || t(quote || message ? 'chat.quoteUnavailable' : 'chat.earlierMessage')}
      </AppText>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    block: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingLeft: 13,
      paddingRight: 10,
      paddingVertical: 6,
      borderRadius: RADII.field,
      overflow: 'hidden',
      backgroundColor: colors.input,
    },
    bar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: 3,
      backgroundColor: colors.accentText,
    },
    unavailable: {fontStyle: 'italic'},
  });
