import {StyleSheet, View} from 'react-native';
import {getTint, useThemedStyles, type Theme} from '../../theme';

export default function UserDot(): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    halo: {
      width: 34,
      height: 34,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 17,
      backgroundColor: getTint(colors.userDot, 0.22),
    },
    dot: {
      width: 18,
      height: 18,
      borderRadius: 9,
      borderWidth: 3,
      borderColor: colors.white,
      backgroundColor: colors.userDot,
    },
  });
