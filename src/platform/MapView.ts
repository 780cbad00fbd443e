import type {Coordinates} from '@nowish/contract';
import type React from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ColorScheme} from '../types/ColorScheme';

/** A viewport: its centre and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` changes, because a native map draws a snapshot of it. */
  id: string;
  accessibilityLabel: string;
  /** A view of fixed size with no `Image` children. */
  content: React.ReactElement;
  /** The point of `content` that is on the coordinates. The default is `center`. */
  anchor?: 'center' | 'bottom';
  /** Read when the marker mounts. */
  fadeInDurationMs?: number;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapCircle extends Coordinates {
  id: string;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapViewHandle {
  /** Moves to the smallest viewport that contains `region`. */
  animateToRegion: (region: MapRegion, durationMs: number) => void;
}

export interface MapViewProps {
  ref?: React.Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  circles?: readonly MapCircle[];
  colorScheme: ColorScheme;
  /** A static map is a picture of `initialRegion` and its circles: it ignores gestures and has no markers. */
  isStatic?: boolean;
  /** The height in points that overlays cover at the bottom; the credit and the viewport stay above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Called after the first layout and whenever a movement ends. `region.lng` is in [-180, 180]. */
  onRegionChange?: (region: MapRegion, details: {isGesture: boolean}) => void;
  /** Called for a press that hits no marker. */
  onPress?: (coordinates: Coordinates) => void;
}
