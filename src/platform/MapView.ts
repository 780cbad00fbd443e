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
  /** A view of fixed size with no `Image` children, centred on the coordinates. */
  content: React.ReactElement;
  zIndex?: number;
  onPress?: () => void;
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
  colorScheme: ColorScheme;
  /** A static map ignores gestures. */
  isStatic?: boolean;
  /** The height in points that overlays cover at the bottom; the credit and the viewport stay above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Called after the first layout and whenever a movement ends. `region.lng` is in [-180, 180]. */
  onRegionChange?: (region: MapRegion, details: {isGesture: boolean}) => void;
  /** Called for a press that hits no marker. */
  onPress?: (coordinates: Coordinates) => void;
}
