import {memo} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SIZES, SPACING} from '../../theme';
import Card from '../shared/Card';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';

interface PlanCardPlaceholderProps {
  style?: StyleProp<ViewStyle>;
}

export default memo(function PlanCardPlaceholder({
  style,
}: PlanCardPlaceholderProps): React.JSX.Element {
  return (
    <Card style={style}>
      <PlaceholderGroup style={styles.content}>
        <View style={styles.row}>
          <Placeholder width={40} height={40} />
          <View style={styles.lines}>
            <Placeholder width="35%" />
            <Placeholder width="50%" height={10} />
          </View>
        </View>
        <Placeholder width="85%" height={18} />
        <Placeholder width="55%" />
        <View style={styles.row}>
          <Placeholder width={110} height={24} />
          <Placeholder width={76} height={SIZES.smallControl} />
        </View>
      </PlaceholderGroup>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10},
  lines: {flex: 1, gap: SPACING.sm},
});
