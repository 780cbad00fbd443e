import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING, useTheme, type ColorName} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  filled: {label: 'onAccent', fill: 'accent'},
  outlined: {label: 'text', fill: 'card', border: 'border'},
  accentOutlined: {label: 'accentText', fill: 'card', border: 'accent'},
  danger: {label: 'onError', fill: 'error'},
  dangerOutlined: {label: 'error', fill: 'card', border: 'border'},
  text: {label: 'accentText'},
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return variant === 'text' ? {label: 'secondary'} : {label: 'secondary', fill: 'input'};
}

export default function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  ...touchableProps
}: ButtonProps): React.JSX.Element {
  const {colors} = useTheme();
  const {label: labelColor, fill, border} = getButtonColors(variant, isDisabled);
  const isSmall = size === 'small';
  const iconSize = isSmall ? 13 : 15;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...touchableProps}>
      <View
        style={[
          styles.pill,
          isSmall && styles.smallPill,
          fill ? {backgroundColor: colors[fill]} : styles.unfilledPill,
          border && {borderWidth: SIZES.hairline, borderColor: colors[border]},
        ]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon icon={icon} size={iconSize} color={labelColor} />}
          <AppText
            variant={isSmall && variant !== 'filled' ? 'chip' : 'button'}
            color={labelColor}
            isCentered
            style={styles.label}>
            {label}
          </AppText>
          {trailingIcon && <Icon icon={trailingIcon} size={iconSize - 2} color={labelColor} />}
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
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  smallPill: {minHeight: SIZES.smallControl, minWidth: 76, paddingHorizontal: SPACING.md},
  unfilledPill: {minWidth: 0, paddingHorizontal: 0},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  label: {flexShrink: 1},
  hidden: {opacity: 0},
});
