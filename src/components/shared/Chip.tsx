import {StyleSheet, View} from 'react-native';
import {
  getToneBackground,
  RADII,
  SIZES,
  SPACING,
  useThemedStyles,
  type ColorName,
  type Theme,
} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'disabled' | 'onPress' | 'role'> {
  label: string;
  onPress: () => void;
  emoji?: string;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  variant?: 'outlined' | 'accentOutlined' | 'tinted';
  /** Reduces the horizontal padding. */
  isCompact?: boolean;
  /** Shares the spare width of the row, which then supplies the padding. */
  isStretched?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS = {
  outlined: 'text',
  accentOutlined: 'accentText',
  tinted: 'accentText',
  selected: 'onAccent',
  disabled: 'secondary',
} satisfies Record<string, ColorName>;

export default function Chip({
  label,
  onPress,
  emoji,
  icon,
  trailingIcon,
  isSelected,
  variant = 'outlined',
  isCompact = false,
  isStretched = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ChipProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const unselectedAppearance = isDisabled ? 'disabled' : variant;
  const appearance = isSelected ? 'selected' : unselectedAppearance;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}>
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          isStretched && styles.stretchedPill,
          styles[appearance],
        ]}>
        {emoji !== undefined && (
          <AppText aria-hidden variant="caption" color={color}>
            {emoji}
          </AppText>
        )}
        {icon && <Icon icon={icon} size={13} color={color} />}
        <AppText variant="chip" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={11} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {maxWidth: '100%'},
    pill: {
      minHeight: SIZES.chip,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.chip,
      borderWidth: SIZES.hairline,
      borderColor: 'transparent',
    },
    compactPill: {gap: SPACING.xs, paddingHorizontal: SPACING.sm},
    stretchedTarget: {flexGrow: 1},
    stretchedPill: {gap: SPACING.xs, paddingHorizontal: SPACING.xs},
    label: {flexShrink: 1},
    outlined: {backgroundColor: colors.card, borderColor: colors.border},
    accentOutlined: {backgroundColor: colors.card, borderColor: colors.accent},
    tinted: {backgroundColor: getToneBackground(colors, 'accent')},
    selected: {backgroundColor: colors.accent},
    disabled: {backgroundColor: colors.input},
  });
