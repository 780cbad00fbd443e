import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {SPACING} from '../../theme';

/** One line of chips that scrolls to the trailing edge of a parent with the screen gutter. */
export default function ChipScroller(props: ScrollViewProps): React.JSX.Element {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginRight: -SPACING.gutter},
  content: {alignItems: 'center', gap: 6, paddingRight: SPACING.gutter},
});
