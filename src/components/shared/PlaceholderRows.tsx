import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import Placeholder from './Placeholder';
import PlaceholderGroup from './PlaceholderGroup';

interface PlaceholderRowsProps {
  rowCount?: number;
}

export default function PlaceholderRows({rowCount = 4}: PlaceholderRowsProps): React.JSX.Element {
  return (
    <PlaceholderGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Placeholder width={40} height={40} />
          <View style={styles.lines}>
            <Placeholder width="45%" />
            <Placeholder width="75%" height={10} />
          </View>
        </View>
      ))}
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  lines: {flex: 1, gap: SPACING.sm},
});
