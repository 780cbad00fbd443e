import {createContext, useCallback, useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

interface DoubleTapGuardProps {
  children: React.ReactNode;
}

interface Point {
  x: number;
  y: number;
}

/** Records a press, and returns false if it is the second tap of a double tap. */
type PressFilter = (event?: GestureResponderEvent) => boolean;

/** Exceeds Android's double-tap timeout of 300 ms, but not the time to react to a new screen. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The distance between the two taps of a double tap. The centre of an adjacent control is further. */
const DOUBLE_TAP_SLOP = 24;

const GuardedPointContext = createContext<Point | null>(null);
export const PressFilterContext = createContext<PressFilter>(() => true);

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < DOUBLE_TAP_SLOP;
}

/** Intercepts touches around the last press. A modal is a separate window, so it renders its own. */
export function DoubleTapOverlay(): React.JSX.Element | null {
  const point = useContext(GuardedPointContext);
  return (
    point && (
      <View
        onStartShouldSetResponder={() => true}
        style={[styles.overlay, {left: point.x, top: point.y}]}
      />
    )
  );
}

/**
 * Discards the second tap of a double tap, whichever control, sheet or screen has replaced the
 * pressed one. A tap anywhere else is not delayed.
 */
export default function DoubleTapGuard({children}: DoubleTapGuardProps): React.JSX.Element {
  const [guardedPoint, setGuardedPoint] = useState<Point | null>(null);
  // On a phone, a tap that lands while the first one renders precedes the overlay.
  const guardedPointRef = useRef<Point | null>(null);

  const filterPress = useCallback<PressFilter>(event => {
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no coordinates.
    if (!x || !y) return true;
    if (guardedPointRef.current && isWithinSlop(guardedPointRef.current, {x, y})) return false;
    guardedPointRef.current = {x, y};
    setGuardedPoint(guardedPointRef.current);
    return true;
  }, []);

  useEffect(() => {
    if (!guardedPoint) return;
    const timer = setTimeout(() => {
      guardedPointRef.current = null;
      setGuardedPoint(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [guardedPoint]);

  return (
    <PressFilterContext value={filterPress}>
      <GuardedPointContext value={guardedPoint}>
        <View style={styles.container}>
          {children}
          <DoubleTapOverlay />
        </View>
      </GuardedPointContext>
    </PressFilterContext>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
