import {faLocationPin} from '@fortawesome/free-solid-svg-icons/faLocationPin';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useThemedStyles, type Theme} from '../../theme';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import ApproximateArea from './ApproximateArea';

interface CenterPinProps {
  label: string;
  isApproximate: boolean;
}

/** Fills a map and points at its centre. */
export default function CenterPin({label, isApproximate}: CenterPinProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isApproximate && <ApproximateArea />}
      <View style={styles.anchor} />
      <View style={styles.pin}>
        <View style={styles.label}>
          <AppText variant="chip" color="onInverse" numberOfLines={1}>
            {label}
          </AppText>
        </View>
        <View>
          <Icon icon={faLocationPin} size={40} color="accent" />
          <View style={styles.dot} />
        </View>
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    overlay: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
    anchor: {width: 10, height: 4, borderRadius: 5, backgroundColor: colors.backdrop},
    pin: {
      position: 'absolute',
      bottom: '50%',
      left: SPACING.xl,
      right: SPACING.xl,
      alignItems: 'center',
      gap: 6,
    },
    label: {
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: 6,
      borderRadius: RADII.chip,
      backgroundColor: colors.inverse,
    },
    dot: {
      position: 'absolute',
      top: 9,
      left: 14,
      width: 12,
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.onAccent,
    },
  });
