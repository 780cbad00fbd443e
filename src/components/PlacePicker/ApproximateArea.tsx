import {StyleSheet, View} from 'react-native';
import {getTint, SIZES, useThemedStyles, type Theme} from '../../theme';

const DIAMETER = 88;

/** The halo behind an approximate pin. Its parent centres it. */
export default function ApproximateArea(): React.JSX.Element {
  return <View style={useThemedStyles(createStyles).area} />;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      width: DIAMETER,
      height: DIAMETER,
      borderRadius: DIAMETER / 2,
      borderWidth: SIZES.hairline,
      borderColor: colors.accent,
      backgroundColor: getTint(colors.accent, 0.2),
    },
  });
