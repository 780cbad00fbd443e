import 'leaflet/dist/leaflet.css';
import type React from 'react';
import {useEffect, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../../../src/platform/MapView';
import {CanvasTileLayer} from './CanvasTileLayer';
import LeafletCircle from './LeafletCircle';
import LeafletMarker from './LeafletMarker';
import './map.css';
import {MapController} from './MapController';
import MapCredit from './MapCredit';
import {MAP_PALETTES} from './palettes';

export default function LeafletMapView(props: MapViewProps): React.JSX.Element {
  const {ref, accessibilityLabel, markers, colorScheme, bottomInset = 0, style} = props;
  const palette = MAP_PALETTES[colorScheme];
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<MapController>(null);
  const propsRef = useRef(props);
  const [controller, setController] = useState<MapController>();

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const {initialRegion} = propsRef.current;
    const newController = new MapController(
      containerRef.current,
      initialRegion,
      () => propsRef.current,
    );
    controllerRef.current = newController;
    setController(newController);
    return () => newController.destroy();
  }, []);

  useImperativeHandle(
    ref,
    () => ({animateToRegion: (...args) => controllerRef.current?.animateToRegion(...args)}),
    [],
  );

  useEffect(() => controller?.addLayer(new CanvasTileLayer(palette)), [controller, palette]);

  return (
    <View style={style}>
      <div
        ref={containerRef}
        role="group"
        aria-label={accessibilityLabel}
        style={{position: 'absolute', inset: 0, zIndex: 0, background: palette.layers.land}}
      />
      <MapCredit palette={palette} bottom={bottomInset} />
      {controller &&
        props.circles?.map(circle => (
          <LeafletCircle key={circle.id} controller={controller} circle={circle} />
        ))}
      {controller &&
        markers.map(marker => (
          <LeafletMarker key={marker.id} controller={controller} marker={marker} />
        ))}
    </View>
  );
}
