import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING, useTheme, type ColorName, type TextVariant} from '../../theme';
import AppText from './AppText';
import Badge from './Badge';
import Icon, {type IconDefinition} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  filled: {label: 'onAccent', fill: 'accent'},
  tinted: {label: 'accentText', fill: 'accentTint'},
  outlined: {label: 'text', fill: 'card', border: 'border'},
  accentOutlined: {label: 'accentText', fill: 'card', border: 'accent'},
  danger: {label: 'onError', fill: 'error'},
  dangerOutlined: {label: 'error', fill: 'card', border: 'border'},
  text: {label: 'accentText'},
  secondaryText: {label: 'secondary'},
  dangerText: {label: 'error'},
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;
/** 48, 36 and 32 points high. */
export type ButtonSize = 'regular' | 'small' | 'compact';

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** Include it in `aria-label` or `accessibilityHint`. */
  badgeCount?: number;
  /** Shares the spare width of the row, which then supplies the padding. */
  isStretched?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return 'fill' in VARIANT_COLORS[variant]
    ? {label: 'secondary', fill: 'input'}
    : {label: 'secondary'};
}

function getLabelVariant(variant: ButtonVariant, size: ButtonSize): TextVariant {
  if (size === 'compact') return 'compactButton';
  return size === 'small' && variant !== 'filled' ? 'chip' : 'button';
}

export default function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  trailingIcon,
  badgeCount = 0,
  isStretched = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const {label: labelColor, fill, border} = getButtonColors(variant, isDisabled);
  const iconSize = size === 'regular' ? 15 : 13;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...touchableProps}
      style={[isStretched && styles.stretchedTarget, style]}>
      <View
        style={[
          styles.pill,
          styles[size],
          isStretched && styles.stretchedPill,
          fill ? {backgroundColor: colors[fill]} : styles.unfilledPill,
          border && {borderWidth: SIZES.hairline, borderColor: colors[border]},
        ]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon icon={icon} size={iconSize} color={labelColor} />}
          <AppText
            variant={getLabelVariant(variant, size)}
            color={labelColor}
            isCentered
            style={styles.label}>
            {label}
          </AppText>
          {trailingIcon && <Icon icon={trailingIcon} size={iconSize - 2} color={labelColor} />}
          <Badge count={badgeCount} />
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={colors[labelColor]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  regular: {minHeight: SIZES.control, paddingHorizontal: SPACING.md},
  small: {minHeight: SIZES.smallControl, minWidth: 76, paddingHorizontal: SPACING.md},
  compact: {minHeight: SIZES.chip, minWidth: 58, paddingHorizontal: 10},
  stretchedTarget: {flexGrow: 1, maxWidth: '100%'},
  stretchedPill: {paddingHorizontal: 6},
  unfilledPill: {minWidth: 0, paddingHorizontal: 0},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  label: {flexShrink: 1},
  hidden: {opacity: 0},
});
