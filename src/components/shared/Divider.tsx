import {StyleSheet, View} from 'react-native';
import {SIZES, useThemedStyles, type Theme} from '../../theme';

export default function Divider(): React.JSX.Element {
  return <View style={useThemedStyles(createStyles).line} />;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({line: {height: SIZES.hairline, backgroundColor: colors.border}});
