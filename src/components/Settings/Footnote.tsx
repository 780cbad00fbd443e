import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../shared/AppText';

interface FootnoteProps {
  text: string;
}

export default function Footnote({text}: FootnoteProps): React.JSX.Element {
  return (
    <AppText variant="caption" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm},
});
