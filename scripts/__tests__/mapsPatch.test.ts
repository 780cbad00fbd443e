// Nothing here can compile the patched sources, so these read them as installed.
import {readProjectFile} from './projectFiles';

const LIBRARY_DIRECTORY = 'node_modules/react-native-maps';

const androidSource = readProjectFile(
  `${LIBRARY_DIRECTORY}/android/src/main/java/com/rnmaps/maps/MapView.java`,
);
const iosSource = readProjectFile(`${LIBRARY_DIRECTORY}/ios/AirGoogleMaps/AIRGoogleMap.mm`);

/** Returns the method that starts with `signature` on one line, without its comments. */
function getMethodSource(source, signature) {
  const lines = source.split('\n');
  const startIndex = lines.findIndex(line => line.includes(signature));
  if (startIndex < 0) throw new Error(`No method has the signature "${signature}"`);
  const endIndex = lines.indexOf(`${/^ */.exec(lines[startIndex])[0]}}`, startIndex);
  return lines
    .slice(startIndex, endIndex)
    .map(line => line.replace(/\/\/.*/, '').trim())
    .filter(Boolean)
    .join(' ');
}

it('creates the renderer of an Android map once', () => {
  expect(androidSource.match(/super\.onCreate\(/g)).toHaveLength(1);
  expect(getMethodSource(androidSource, 'void onCreate(LifecycleOwner')).toContain(
    'if (created) { return; } created = true; super.onCreate(null);',
  );
});

it('only stops a detached Android map, which retains its markers', () => {
  const method = getMethodSource(androidSource, 'void onDetachedFromWindow()');

  expect(method).toContain('onStop();');
  expect(method).not.toMatch(/features|attacherGroup|onDestroy/);
  expect(androidSource).not.toMatch(/savedFeatures|savedMapState|shouldRestorePadding|Bundle/);
});

it('consumes the tap on an iOS marker, so that the map does not centre on it', () => {
  const method = getMethodSource(iosSource, '(BOOL)didTapMarker:');

  expect(method.match(/return \w+;/g)).toEqual(['return YES;']);
});
