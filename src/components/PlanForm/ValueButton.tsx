import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface ValueButtonProps {
  value: string;
  description?: string;
  actionLabel: string;
  onPress: () => void;
}

/** Shows a field's value and opens its editor. */
export default function ValueButton({
  value,
  description,
  actionLabel,
  onPress,
}: ValueButtonProps): React.JSX.Element {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="row">{value}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      <AppText variant="chip" color="accentText">
        {actionLabel}
      </AppText>
      <Icon icon={faChevronRight} size={11} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flex: 1, marginRight: SPACING.xs},
});
