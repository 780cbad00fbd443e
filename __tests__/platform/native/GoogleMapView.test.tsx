import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import GoogleMapView from '../../../src/platform/native/GoogleMapView';
import {MAP_STYLES} from '../../../src/theme/mapStyle';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  MarkerAnimated: jest.requireActual('react-native').Animated.createAnimatedComponent('Marker'),
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const REGION = {lat: -34.9, lng: -56.16, latDelta: 0.1, lngDelta: 0.2};
const NATIVE_REGION = {latitude: -34.9, longitude: -56.16, latitudeDelta: 0.1, longitudeDelta: 0.2};

const MARKER = {id: '1', lat: 1, lng: 2, accessibilityLabel: 'Coffee', content: <Text>☕</Text>};

function createMap(props) {
  return (
    <GoogleMapView
      accessibilityLabel="Map"
      initialRegion={REGION}
      markers={[]}
      colorScheme="dark"
      {...props}
    />
  );
}

function getMarkerProps() {
  return screen.getByLabelText('Coffee').props;
}

function renderMap(props) {
  const animateToRegion = jest.fn();
  render(createMap(props), {createNodeMock: () => ({animateToRegion})});
  return {mapProps: screen.getByLabelText('Map').props, animateToRegion};
}

it('renders a Google map of initialRegion in the style of colorScheme', () => {
  expect(renderMap().mapProps).toMatchObject({
    provider: 'google',
    moveOnMarkerPress: false,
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

it('renders a pressable marker and then stops tracking its view', () => {
  const onPress = jest.fn();
  renderMap({markers: [{...MARKER, onPress}]});
  expect(getMarkerProps().children.props.collapsable).toBe(false);
  expect(getMarkerProps().coordinate).toEqual({latitude: 1, longitude: 2});
  expect(getMarkerProps().tracksViewChanges).toBe(true);

  act(() => jest.runAllTimers());
  getMarkerProps().onPress();

  expect(getMarkerProps().tracksViewChanges).toBe(false);
  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  ['id', {markers: [{...MARKER, id: '2'}]}],
  ['colour scheme', {markers: [MARKER], colorScheme: 'light'}],
])('redraws a marker after a change of its %s', (_name, props) => {
  renderMap({markers: [MARKER]});
  act(() => jest.runAllTimers());

  screen.rerender(createMap(props));

  expect(getMarkerProps().tracksViewChanges).toBe(true);
});

it('anchors a marker at its bottom edge and fades it in', () => {
  renderMap({markers: [{...MARKER, anchor: 'bottom', fadeInDurationMs: 300}]});
  expect(getMarkerProps()).toMatchObject({anchor: {x: 0.5, y: 1}, opacity: 0});

  act(() => jest.advanceTimersByTime(600));

  expect(getMarkerProps().opacity).toBe(1);
});

it('draws a circle with its radius in metres', () => {
  const colors = {fillColor: '#00000014', strokeColor: '#000000'};
  renderMap({circles: [{id: '1', lat: 1, lng: 2, radiusM: 600, ...colors}]});

  expect(screen.UNSAFE_getByType('Circle').props).toEqual({
    center: {latitude: 1, longitude: 2},
    radius: 600,
    ...colors,
  });
});
