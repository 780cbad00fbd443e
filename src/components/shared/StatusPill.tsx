import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  getTint,
  getToneBackground,
  RADII,
  SPACING,
  TONE_FOREGROUNDS,
  useTheme,
  type Tone,
} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
  emoji?: string;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function StatusPill({
  label,
  tone = 'neutral',
  icon,
  emoji,
  hasDot = false,
  style,
}: StatusPillProps): React.JSX.Element {
  const {colors} = useTheme();
  const color = TONE_FOREGROUNDS[tone];
  const backgroundColor =
    tone === 'neutral' ? getTint(colors.text) : getToneBackground(colors, tone);
  return (
    <View style={[styles.pill, {backgroundColor}, style]}>
      {hasDot && <View style={[styles.dot, {backgroundColor: colors[color]}]} />}
      {icon && <Icon icon={icon} size={11} color={tone === 'neutral' ? 'secondary' : color} />}
      {emoji !== undefined && (
        <AppText aria-hidden variant="pill">
          {emoji}
        </AppText>
      )}
      <AppText variant="pill" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
  label: {flexShrink: 1},
});
