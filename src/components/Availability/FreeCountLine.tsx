import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import type {Category} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import {useFreeCountLabel} from './useFreeCountLabel';

interface FreeCountLineProps {
  category: Category;
}

/** Empty unless someone nearby is free for `category`. */
export default function FreeCountLine({category}: FreeCountLineProps): React.JSX.Element | null {
  const label = useFreeCountLabel([category]);
  if (!label) return null;
  return (
    <View style={styles.line}>
      <Icon icon={faHand} size={13} color="accentText" />
      <AppText variant="chip" color="accentText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});
