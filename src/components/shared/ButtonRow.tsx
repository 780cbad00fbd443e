import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';

interface ButtonRowProps {
  children: React.ReactNode;
}

/** Lays out two buttons side by side, or stacked when their labels do not fit. */
export default function ButtonRow({children}: ButtonRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});
