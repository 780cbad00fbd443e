import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from './AppText';

interface SectionLabelProps {
  label: string;
  trailing?: React.ReactNode;
  /** False removes the padding, for a label inside padded content. */
  isPadded?: boolean;
}

export default function SectionLabel({
  label,
  trailing,
  isPadded = true,
}: SectionLabelProps): React.JSX.Element {
  return (
    <View style={[styles.row, isPadded && styles.padded]}>
      <AppText role="heading" variant="sectionLabel" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: {flexShrink: 1},
  padded: {paddingHorizontal: SPACING.gutter, paddingTop: 20, paddingBottom: SPACING.sm},
});
