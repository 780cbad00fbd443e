import {StyleSheet, View} from 'react-native';
import {SPACING, type ColorName} from '../../theme';
import AppText from '../shared/AppText';
import Icon, {type IconDefinition} from '../shared/Icon';

interface InfoLineProps {
  icon: IconDefinition;
  color?: ColorName;
  children: React.ReactNode;
}

/** A centred line between messages. */
export default function InfoLine({
  icon,
  color = 'secondary',
  children,
}: InfoLineProps): React.JSX.Element {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={12} color={color} />
      <AppText variant="caption" color={color} isCentered style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  text: {flexShrink: 1},
});
