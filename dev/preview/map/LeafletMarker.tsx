import {divIcon, marker as createMarker} from 'leaflet';
import type React from 'react';
import {memo, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../../src/platform/MapView';
import type {MapController} from './MapController';

// Leaflet adds a marker's vertical pixel position to its offset.
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps {
  controller: MapController;
  marker: MapMarker;
}

export default memo(function LeafletMarker({
  controller,
  marker,
}: LeafletMarkerProps): React.JSX.Element {
  const {lat, lng, zIndex = 0, accessibilityLabel, content, onPress} = marker;
  const [element] = useState(() => document.createElement('div'));
  const [style] = useState({animationDuration: `${marker.fadeInDurationMs ?? 0}ms`});
  const [layer] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({html: element, className: '', iconSize: [0, 0]}),
      keyboard: false,
    }),
  );

  useEffect(() => controller.addLayer(layer), [controller, layer]);

  useEffect(() => {
    layer.setZIndexOffset(zIndex * Z_INDEX_STEP);
    // Uses the copy of the world that is nearest the viewport, for markers across the antimeridian.
    return controller.watchCenter(center => {
      layer.setLatLng([lat, lng + 360 * Math.round((center.lng - lng) / 360)]);
    });
  }, [controller, layer, lat, lng, zIndex]);

  useEffect(() => {
    if (!onPress) return;
    // Unlike the DOM's click event, Leaflet's does not fire at the end of a drag.
    const handleClick = (): void => onPress();
    layer.on('click', handleClick);
    return () => void layer.off('click', handleClick);
  }, [layer, onPress]);

  const attributes = {
    className: 'map-marker',
    'aria-label': accessibilityLabel,
    'data-anchor': marker.anchor,
    style,
  };
  return createPortal(
    onPress ? (
      <button type="button" {...attributes}>
        {content}
      </button>
    ) : (
      <div role="img" {...attributes}>
        {content}
      </div>
    ),
    element,
  );
});
