import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import GoogleMapView from '../../../src/platform/native/GoogleMapView';
import {MAP_STYLES} from '../../../src/theme/mapStyle';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const REGION = {lat: -34.9, lng: -56.16, latDelta: 0.1, lngDelta: 0.2};
const NATIVE_REGION = {latitude: -34.9, longitude: -56.16, latitudeDelta: 0.1, longitudeDelta: 0.2};

function renderMap(props) {
  const animateToRegion = jest.fn();
  render(
    <GoogleMapView
      accessibilityLabel="Map"
      initialRegion={REGION}
      markers={[]}
      colorScheme="dark"
      {...props}
    />,
    {createNodeMock: () => ({animateToRegion})},
  );
  return {mapProps: screen.getByLabelText('Map').props, animateToRegion};
}

it('renders a Google map of initialRegion in the style of colorScheme', () => {
  expect(renderMap().mapProps).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
    customMapStyle: MAP_STYLES.dark,
  });
});

it.each([
  [-56, 2, -56, 2],
  [180.5, 2, -179.5, 2],
  [-179.5, -358, -179.5, 2],
])('reports longitude %d and width %d as %d and %d', (longitude, longitudeDelta, lng, lngDelta) => {
  const onRegionChange = jest.fn();
  const {mapProps} = renderMap({onRegionChange});
  mapProps.onRegionChangeComplete({...NATIVE_REGION, longitude, longitudeDelta}, {isGesture: true});
  expect(onRegionChange).toHaveBeenCalledWith({...REGION, lng, lngDelta}, {isGesture: true});
});

it('reports a press on the map or on a place label, but not on a marker', () => {
  const onPress = jest.fn();
  const {mapProps} = renderMap({onPress});
  mapProps.onPress({nativeEvent: {coordinate: {latitude: 1, longitude: 2}}});
  mapProps.onPoiClick({nativeEvent: {coordinate: {latitude: 3, longitude: 4}}});
  mapProps.onPress({nativeEvent: {action: 'marker-press', coordinate: NATIVE_REGION}});
  expect(onPress.mock.calls).toEqual([[{lat: 1, lng: 2}], [{lat: 3, lng: 4}]]);
});

it('defers animateToRegion until the map is ready', () => {
  const ref = createRef();
  const {mapProps, animateToRegion} = renderMap({ref});
  ref.current.animateToRegion(REGION, 300);
  expect(animateToRegion).not.toHaveBeenCalled();

  mapProps.onMapReady();
  expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_REGION, 0);
  ref.current.animateToRegion(REGION, 300);
  expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_REGION, 300);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'after a movement with isGesture %s, repeats the last command %d times for a reattached map',
  (isGesture, expectedCount) => {
    const ref = createRef();
    const {mapProps, animateToRegion} = renderMap({ref});
    mapProps.onMapReady();
    ref.current.animateToRegion(REGION, 300);
    mapProps.onRegionChangeComplete({...NATIVE_REGION, latitude: 0}, {isGesture});
    animateToRegion.mockClear();

    mapProps.onMapReady();

    expect(animateToRegion.mock.calls).toEqual(Array(expectedCount).fill([NATIVE_REGION, 0]));
  },
);

it('renders a pressable marker and then stops tracking its view', () => {
  const onPress = jest.fn();
  const content = <Text>☕</Text>;
  renderMap({markers: [{id: '1', lat: 1, lng: 2, accessibilityLabel: 'Coffee', content, onPress}]});
  const getMarkerProps = () => screen.getByLabelText('Coffee').props;
  expect(getMarkerProps().coordinate).toEqual({latitude: 1, longitude: 2});
  expect(getMarkerProps().tracksViewChanges).toBe(true);

  act(() => jest.runAllTimers());
  getMarkerProps().onPress();

  expect(getMarkerProps().tracksViewChanges).toBe(false);
  expect(onPress).toHaveBeenCalledTimes(1);
});
