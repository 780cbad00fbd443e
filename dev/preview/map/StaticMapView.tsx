import type React from 'react';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../../../src/platform/MapView';
import type {Size} from '../../../src/utils/clustering';
import {drawRegion} from './drawRegion';
import MapCredit from './MapCredit';
import {MAP_PALETTES} from './palettes';

/** A picture of `initialRegion` and its circles, which needs none of Leaflet's panes and handlers. */
export default function StaticMapView({
  accessibilityLabel,
  initialRegion,
  circles,
  colorScheme,
  style,
}: MapViewProps): React.JSX.Element {
  const palette = MAP_PALETTES[colorScheme];
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const drawMap = useEffectEvent(
    async (canvas: HTMLCanvasElement, size: Size, signal: AbortSignal) => {
      canvas.ariaBusy = 'true';
      await drawRegion(canvas, size, {region: initialRegion, circles, palette}, signal);
      if (!signal.aborted) canvas.ariaBusy = 'false';
    },
  );

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let abortController = new AbortController();
    const observer = new ResizeObserver(([entry]) => {
      if (!entry?.contentRect.width || !entry.contentRect.height) return;
      abortController.abort();
      abortController = new AbortController();
      void drawMap(canvas, entry.contentRect, abortController.signal);
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      abortController.abort();
    };
  }, [palette]);

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        className="static-map"
        style={{background: palette.layers.land}}
      />
      <MapCredit palette={palette} />
    </View>
  );
}
