import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

interface DoubleTapGuardProps {
  children: React.ReactNode;
}

interface OverlayPosition {
  left: number;
  top: number;
}

type PressRecorder = (event?: GestureResponderEvent) => void;

const DOUBLE_TAP_TIMEOUT_MS = 500;
/** The distance between the two taps of a double tap. The centre of an adjacent control is further. */
const DOUBLE_TAP_SLOP = 24;

const OverlayPositionContext = createContext<OverlayPosition | null>(null);
export const PressRecorderContext = createContext<PressRecorder>(() => {});

/** Intercepts touches around the last press. A modal is a separate window, so it renders its own. */
export function DoubleTapOverlay(): React.JSX.Element | null {
  const position = useContext(OverlayPositionContext);
  return (
    position && <View onStartShouldSetResponder={() => true} style={[styles.overlay, position]} />
  );
}

/**
 * Discards the second tap of a double tap, whichever control, sheet or screen has replaced the
 * pressed one. A tap anywhere else is not delayed.
 */
export default function DoubleTapGuard({children}: DoubleTapGuardProps): React.JSX.Element {
  const [position, setPosition] = useState<OverlayPosition | null>(null);

  const recordPress = useCallback<PressRecorder>(event => {
    // A press from a keyboard or a screen reader has no coordinates.
    const {pageX, pageY} = event?.nativeEvent ?? {};
    if (pageX && pageY) setPosition({left: pageX - DOUBLE_TAP_SLOP, top: pageY - DOUBLE_TAP_SLOP});
  }, []);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <PressRecorderContext value={recordPress}>
      <OverlayPositionContext value={position}>
        <View style={styles.container}>
          {children}
          <DoubleTapOverlay />
        </View>
      </OverlayPositionContext>
    </PressRecorderContext>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  overlay: {position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP},
});
