import {StyleSheet, View} from 'react-native';
import {SPACING, TYPOGRAPHY} from '../../theme';
import AppText from './AppText';
import Icon, {type IconDefinition} from './Icon';

interface IconLineProps {
  icon: IconDefinition;
  text: string;
}

/** One item of a bulleted list in a sheet, aligned with the sheet's icon and title. */
export default function IconLine({icon, text}: IconLineProps): React.JSX.Element {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size={15} color="secondary" />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: SPACING.md},
  icon: {
    width: 36,
    height: TYPOGRAPHY.body.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1},
});
