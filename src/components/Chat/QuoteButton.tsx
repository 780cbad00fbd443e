import {use} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import Touchable from '../shared/Touchable';
import {isQueuedMessage, type ChatEntry} from './chatRows';
import {MessageActionsContext, useOptionProps} from './messageActions';

interface QuoteButtonProps {
  entry: ChatEntry;
  children: React.ReactNode;
}

/** Scrolls to the message that `entry` replies to. */
export default function QuoteButton({entry, children}: QuoteButtonProps): React.JSX.Element {
  const {t} = useTranslation();
  const {revealMessage} = use(MessageActionsContext);
  const optionProps = useOptionProps(entry);
  const quotedNumber = isQueuedMessage(entry) ? null : entry.replyTo?.sequenceNumber;
  return (
    <Touchable
      {...optionProps}
      accessibilityHint={quotedNumber ? t('chat.showQuoted') : undefined}
      onPress={() => quotedNumber && revealMessage?.(quotedNumber)}
      style={[styles.quote, !entry.text && styles.onlyQuote]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {marginTop: 6, marginHorizontal: 6, marginBottom: -2},
  onlyQuote: {marginBottom: 6},
});
