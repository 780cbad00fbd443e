// These components render named host elements, as Jest's React Native mocks do. They import nothing
// from react-native, so that tests in plain Node can load them.
import {createElement, useEffect, useImperativeHandle, useRef, useState} from 'react';
import type React from 'react';
import type {RefreshControlProps} from 'react-native';
import type {DateTimePickerProps} from '../../src/platform/DateTimePicker';
import type {MapViewProps} from '../../src/platform/MapView';

/** Markers are labelled buttons, and the `region` prop of the host element is the viewport. */
export function FakeMapView({
  ref,
  initialRegion,
  markers,
  ...props
}: MapViewProps): React.JSX.Element {
  const [region, setRegion] = useState(initialRegion);
  const onRegionChangeRef = useRef(props.onRegionChange);
  useEffect(() => {
    onRegionChangeRef.current = props.onRegionChange;
  });
  useEffect(() => {
    onRegionChangeRef.current?.(region, {isGesture: false});
  }, [region]);
  useImperativeHandle(ref, () => ({animateToRegion: nextRegion => setRegion(nextRegion)}), []);

  return createElement(
    'MapView',
    {...props, region},
    markers.map(({id, content, ...markerProps}) =>
      createElement('Marker', {...markerProps, key: id, accessible: true, role: 'button'}, content),
    ),
  );
}

export function FakeDateTimePicker({
  renderTrigger,
  ...props
}: DateTimePickerProps): React.JSX.Element {
  return createElement(
    'DateTimePicker',
    {...props, testID: 'DateTimePicker'},
    renderTrigger(() => {}),
  );
}

export function FakeRefreshControl(props: RefreshControlProps): React.JSX.Element {
  return createElement('RefreshControl', {...props, testID: 'RefreshControl'});
}
