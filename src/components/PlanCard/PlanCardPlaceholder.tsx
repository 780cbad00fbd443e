import {memo} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SIZES} from '../../theme';
import Card from '../shared/Card';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';

interface PlanCardPlaceholderProps {
  style?: StyleProp<ViewStyle>;
}

/** As high as a card with a one-line pitch. */
export default memo(function PlanCardPlaceholder({
  style,
}: PlanCardPlaceholderProps): React.JSX.Element {
  return (
    <Card isPadded={false} style={style}>
      <PlaceholderGroup style={styles.content}>
        <Placeholder width="75%" height={16} />
        <Placeholder width="55%" height={10} />
        <View style={styles.row}>
          <Placeholder width={130} height={24} />
          <Placeholder width={58} height={SIZES.chip} />
        </View>
      </PlaceholderGroup>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {height: 96, justifyContent: 'space-between', padding: 11},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
