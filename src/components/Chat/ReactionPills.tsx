import {use} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {SIZES, SPACING, useThemedStyles, type Theme} from '../../theme';
import type {StoredMessage} from '../../types/StoredMessage';
import AppText from '../shared/AppText';
import Touchable from '../shared/Touchable';
import {MessageActionsContext} from './messageActions';
import {useReactionToggle} from './useReactionToggle';

interface ReactionPillsProps {
  message: StoredMessage;
}

const PILL_HEIGHT = 26;
const TARGET_PADDING = (SIZES.touchTarget - PILL_HEIGHT) / 2;
const BUBBLE_OVERLAP = 5;

export default function ReactionPills({message}: ReactionPillsProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {isWritable} = use(MessageActionsContext);
  const toggleReaction = useReactionToggle(message);
  return (
    <View style={styles.row}>
      {message.reactions.map(({emoji, count, isOwn}) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={isOwn}
          aria-label={t('chat.reactionCount', {emoji, count})}
          disabled={!isWritable}
          onPress={() => toggleReaction(emoji)}
          style={styles.target}>
          <View style={[styles.pill, isOwn && styles.ownPill]}>
            <AppText
              variant="chip"
              color={isOwn ? 'accentText' : 'text'}
              style={[styles.label, isOwn && styles.ownLabel]}>
              {`${emoji} ${count}`}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.xs,
      marginTop: -BUBBLE_OVERLAP,
      paddingHorizontal: 10,
    },
    target: {marginVertical: -TARGET_PADDING, paddingVertical: TARGET_PADDING},
    pill: {
      borderRadius: PILL_HEIGHT,
      borderWidth: SIZES.hairline,
      borderColor: colors.border,
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
    ownPill: {borderColor: colors.accentText},
    label: {paddingHorizontal: SPACING.sm, paddingVertical: 3},
    ownLabel: {backgroundColor: colors.accentTint},
  });
