import type {Coordinates} from '@nowish/contract';
import fc from 'fast-check';
import {MONTEVIDEO_POSITION} from '../fakes/FakeDevice';
import {createTileSource} from '../map/mapData';
import {getPointDistance, projectCoordinates} from '../map/projection';
import {LABEL_FONT_SIZES_PX, MAX_ZOOM, TILE_EXTENT, TILE_SIZE_PX} from '../map/tile';
import type {TileSource} from '../map/TileSource';

let tileSource: TileSource;
beforeAll(async () => {
  tileSource = await createTileSource();
}, 300_000);

function getTileAt(coordinates: Coordinates, z: number, offsetX = 0, offsetY = 0) {
  const {x, y} = projectCoordinates(coordinates);
  return tileSource.getTile({
    z,
    x: Math.floor(x * 2 ** z) + offsetX,
    y: Math.floor(y * 2 ** z) + offsetY,
  });
}

function getRingArea(ring: [number, number][]) {
  return ring
    .slice(1)
    .reduce((area, [x, y], index) => area + (ring[index][0] * y - x * ring[index][1]) / 2, 0);
}

it.each([
  ['sea', 'the bay of Montevideo', {lat: -34.885, lng: -56.22}],
  ['land', 'the Old City', {lat: -34.9068, lng: -56.2035}],
  ['land', 'farmland west of Montevideo', {lat: -34.86, lng: -56.32}],
  ['country', 'Chukotka, east of the antimeridian', {lat: 67, lng: -177}],
  [undefined, 'the Atlantic, at the latitude of Chukotka', {lat: 67, lng: -5}],
])('has %s as the top ground layer in %s', (expectedLayer, _name, coordinates) => {
  const {layers} = getTileAt(coordinates, MAX_ZOOM);

  const groundLayer = (['land', 'sea', 'country'] as const).find(layer =>
    layers[layer]?.some(ring => getRingArea(ring) >= TILE_EXTENT ** 2),
  );

  expect(groundLayer).toBe(expectedLayer);
});

it('keeps labels apart, and gives adjacent tiles the same labels along their shared edge', () => {
  const offset = fc.integer({min: -2, max: 2});
  const minDistance = (2 * LABEL_FONT_SIZES_PX.city * TILE_EXTENT) / TILE_SIZE_PX;
  let sharedLabelCount = 0;

  fc.assert(
    fc.property(fc.integer({min: 4, max: 18}), offset, offset, (z, offsetX, offsetY) => {
      const [westLabels, eastLabels] = [0, 1].map(column =>
        getTileAt(MONTEVIDEO_POSITION, z, offsetX + column, offsetY)
          .labels.map(label => ({...label, x: label.x + column * TILE_EXTENT}))
          .filter(
            ({x, y}) => Math.abs(x - TILE_EXTENT) < TILE_EXTENT / 2 && y > 0 && y < TILE_EXTENT,
          ),
      );
      expect(new Set(westLabels)).toEqual(new Set(eastLabels));
      const distances = westLabels.flatMap((label, index) =>
        westLabels.slice(0, index).map(other => getPointDistance(label, other)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(minDistance);
      sharedLabelCount += westLabels.length;
    }),
    {seed: 1, numRuns: 40},
  );

  expect(sharedLabelCount).toBeGreaterThan(40);
});
