import {useContext} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SIZES} from '../../theme';
import {PressFilterContext} from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accepts each tap of a rapid series, as a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a layout box of at least 44 points. */
export default function Touchable({
  role = 'button',
  isRepeatable = false,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  const filterPress = useContext(PressFilterContext);
  return (
    <Pressable
      role={role}
      {...pressableProps}
      onPress={event => {
        if (isRepeatable || filterPress(event)) onPress?.(event);
      }}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center'},
  pressed: {opacity: 0.6},
});
