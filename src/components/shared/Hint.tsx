import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {SPACING, TYPOGRAPHY} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';

interface HintProps {
  icon: IconDefinition;
  text: string;
  variant?: 'secondary' | 'caption';
  style?: StyleProp<ViewStyle>;
}

/** Secondary text, with an icon beside its first line. */
export default function Hint({
  icon,
  text,
  variant = 'secondary',
  style,
}: HintProps): React.JSX.Element {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, {height: TYPOGRAPHY[variant].lineHeight * fontScale}]}>
        <Icon icon={icon} size={12} color="secondary" />
      </View>
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  icon: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
