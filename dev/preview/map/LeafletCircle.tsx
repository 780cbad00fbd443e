import {circle as createCircle} from 'leaflet';
import {useEffect} from 'react';
import type {MapCircle} from '../../../src/platform/MapView';
import type {MapController} from './MapController';

interface LeafletCircleProps {
  controller: MapController;
  circle: MapCircle;
}

export default function LeafletCircle({controller, circle}: LeafletCircleProps): null {
  const {lat, lng, radiusM, fillColor, strokeColor} = circle;
  useEffect(
    () =>
      controller.addLayer(
        createCircle([lat, lng], {
          radius: radiusM,
          color: strokeColor,
          weight: 1,
          fillColor,
          fillOpacity: 1,
          interactive: false,
        }),
      ),
    [controller, lat, lng, radiusM, fillColor, strokeColor],
  );
  return null;
}
