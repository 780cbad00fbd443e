import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {getTint, RADII, SIZES, useThemedStyles, type Theme} from '../../theme';
import MessageText from './MessageText';

interface MessageBubbleProps {
  text: string;
  variant: 'received' | 'sent' | 'queued';
  onOpenOptions: () => void;
}

const TAIL_RADIUS = 6;

export default function MessageBubble({
  text,
  variant,
  onOpenOptions,
}: MessageBubbleProps): React.JSX.Element {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    // The bubble has no button role, because its text can contain links.
    <Pressable
      accessibilityActions={[{name: 'longpress', label: t('chat.messageOptions')}]}
      onAccessibilityAction={onOpenOptions}
      onLongPress={onOpenOptions}
      style={({pressed}) => [styles.bubble, styles[variant], pressed && styles.pressed]}>
      <MessageText text={text} color={variant === 'sent' ? 'onAccent' : 'text'} />
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: 9,
      borderRadius: RADII.bubble,
      borderWidth: SIZES.hairline,
      borderColor: colors.accent,
    },
    received: {
      borderBottomLeftRadius: TAIL_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    sent: {borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accent},
    queued: {borderBottomRightRadius: TAIL_RADIUS, backgroundColor: getTint(colors.accent)},
    pressed: {opacity: 0.8},
  });
