import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';

interface ClusterPinProps {
  planCount: number;
  isMuted: boolean;
}

export default memo(function ClusterPin({planCount, isMuted}: ClusterPinProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.circle, isMuted && styles.mutedCircle]}>
      <AppText
        variant={planCount < 1000 ? 'button' : 'pill'}
        color={isMuted ? 'white' : 'onAccent'}
        allowFontScaling={false}>
        {planCount}
      </AppText>
    </View>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      width: 40,
      height: 40,
      margin: 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 20,
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.accent,
    },
    mutedCircle: {opacity: 0.6, backgroundColor: colors.mapPin},
  });
