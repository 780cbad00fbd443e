import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../../theme';
import AppText from './AppText';

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers: the enclosing control's label states the count. */
export default function Badge({count, style}: BadgeProps): React.JSX.Element | null {
  const {colors} = useTheme();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, {backgroundColor: colors.badge}, style]}>
      <AppText variant="pill" color="white" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
