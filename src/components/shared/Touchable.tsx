import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SIZES} from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a layout box of at least 44 points. */
export default function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center'},
  pressed: {opacity: 0.6},
});
