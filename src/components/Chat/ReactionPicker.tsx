import {REACTION_EMOJIS} from '@nowish/contract';
import {StyleSheet, Text, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {getOwnEmoji} from '../../store/chat/messageChanges';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredMessage} from '../../types/StoredMessage';
import Touchable from '../shared/Touchable';
import {useReactionToggle} from './useReactionToggle';

interface ReactionPickerProps {
  message: StoredMessage;
  onPicked: () => void;
}

export default function ReactionPicker({
  message,
  onPicked,
}: ReactionPickerProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const toggleReaction = useReactionToggle(message);
  const ownEmoji = getOwnEmoji(message);
  return (
    <View style={styles.row}>
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t(emoji === ownEmoji ? 'chat.removeReaction' : 'chat.react', {emoji})}
          onPress={() => {
            toggleReaction(emoji);
            onPicked();
          }}
          style={[styles.option, emoji === ownEmoji && styles.selected]}>
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.gutter,
      paddingTop: 14,
      paddingBottom: SPACING.sm,
    },
    option: {
      flex: 1,
      maxWidth: SIZES.header,
      aspectRatio: 1,
      alignItems: 'center',
      borderRadius: SIZES.header,
      borderWidth: SIZES.hairline,
      borderColor: colors.input,
      backgroundColor: colors.input,
    },
    selected: {borderColor: colors.accentText, backgroundColor: colors.accentTint},
    emoji: {fontSize: 24, color: colors.text},
  });
