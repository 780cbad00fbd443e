import {StyleSheet, View} from 'react-native';
import {SHADOWS, SIZES, useThemedStyles, type ColorName, type Theme} from '../../theme';
import Badge from './Badge';
import Icon, {type IconDefinition} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled' | 'onPress'> {
  icon: IconDefinition;
  /** The accessible name. Include `badgeCount` in it. */
  label: string;
  onPress: () => void;
  /** `overlay` sits on a map or a photo; `floating` is the 56-point primary action. */
  variant?: 'plain' | 'tonal' | 'filled' | 'overlay' | 'floating';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' || variant === 'floating' ? 'onAccent' : 'text',
  badgeCount = 0,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const hasFill = variant !== 'plain';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.target, style]}>
      <View
        style={[
          styles.circle,
          hasFill && styles[variant],
          hasFill && isDisabled && styles.disabled,
        ]}>
        <Icon
          icon={icon}
          size={hasFill && variant !== 'floating' ? 18 : 20}
          color={isDisabled ? 'secondary' : color}
        />
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    target: {alignItems: 'center'},
    circle: {
      width: 42,
      height: 42,
      borderRadius: SIZES.floatingButton / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    tonal: {backgroundColor: colors.input},
    filled: {backgroundColor: colors.accent},
    overlay: {backgroundColor: colors.card, boxShadow: SHADOWS.overlay},
    floating: {
      width: SIZES.floatingButton,
      height: SIZES.floatingButton,
      backgroundColor: colors.accent,
      boxShadow: SHADOWS.accent,
    },
    disabled: {backgroundColor: colors.input, boxShadow: 'none'},
    badge: {position: 'absolute', top: 2, right: 0},
  });
