import {StyleSheet, View} from 'react-native';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE, RADII, SHADOWS, SPACING} from '../../theme';

interface MapOverlayProps {
  children: React.ReactNode;
}

/** The margin and shadow of a card at the bottom of the map. */
export default function MapOverlay({children}: MapOverlayProps): React.JSX.Element {
  return (
    <View style={styles.overlay}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    margin: SPACING.md,
    marginTop: SPACING.xs,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.overlay,
  },
});
