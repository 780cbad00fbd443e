import fc from 'fast-check';
import {clusterPins, getVisibleClusters, MAX_CLUSTER_COUNT} from '../../src/utils/clustering';
import {getRegionAround} from '../../src/utils/mapRegion';

const PHONE_SIZE = {width: 390, height: 620};
const MARKER_SIZE = {width: 116, height: 53};

function createPins(points) {
  return points.map((point, index) => ({...point, id: `pin-${index}`, category: 'coffee'}));
}

function getMarkerSize(zoom) {
  const worldWidth = 256 * 2 ** zoom;
  return {width: MARKER_SIZE.width / worldWidth, height: MARKER_SIZE.height / worldWidth};
}

/** Returns a distance in marker sizes, which is below 1 for markers that overlap. */
function getMarkerDistance(first, second, {width, height}) {
  const [firstY, secondY] = [first, second].map(({lat}) =>
    Math.log(Math.tan(Math.PI / 4 + (Math.max(-85.05, Math.min(85.05, lat)) * Math.PI) / 360)),
  );
  const lngDistance = 180 - Math.abs(180 - Math.abs(first.lng - second.lng));
  return Math.max(lngDistance / 360 / width, Math.abs(firstY - secondY) / (2 * Math.PI) / height);
}

function getMinMarkerDistance(clusters, markerSize) {
  return Math.min(
    ...clusters.flatMap(([first], index) =>
      clusters.slice(0, index).map(([second]) => getMarkerDistance(first, second, markerSize)),
    ),
  );
}

function getIds(clusters) {
  return clusters.map(cluster => cluster.map(({id}) => id));
}

function generateRange(min, max) {
  return fc.integer({min: 0, max: 1e6}).map(step => min + ((max - min) * step) / 1e6);
}

const pinsArbitrary = fc
  .array(
    fc.oneof(
      fc.record({lat: generateRange(-90, 90), lng: generateRange(-180, 180)}),
      fc.record({
        lat: generateRange(-16.81, -16.79),
        lng: fc.oneof(generateRange(179.99, 180), generateRange(-180, -179.99)),
      }),
    ),
    {maxLength: 120, size: 'max'},
  )
  .map(createPins);
const zoomArbitrary = fc.integer({min: 0, max: 42}).map(halfSteps => halfSteps / 2);

describe('clusterPins', () => {
  it('assigns every pin to exactly one cluster at every zoom, across ±180° too', () => {
    fc.assert(
      fc.property(pinsArbitrary, pins => {
        const expectedIds = pins.map(({id}) => id).sort();
        for (let zoom = 0; zoom <= 21; zoom += 0.5)
          expect(
            getIds(clusterPins(pins, getMarkerSize(zoom)))
              .flat()
              .sort(),
          ).toEqual(expectedIds);
      }),
      {seed: 1, numRuns: 30},
    );
  });

  it('overlaps no markers, and merges only pins whose markers would overlap', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const markerSize = getMarkerSize(zoom);
        const clusters = clusterPins(pins, markerSize);
        const memberDistances = clusters.flatMap(cluster =>
          cluster.map(pin => getMarkerDistance(pin, cluster[0], markerSize)),
        );
        expect(Math.max(...memberDistances)).toBeLessThan(1.001);
        expect(getMinMarkerDistance(clusters, markerSize)).toBeGreaterThan(0.999);
      }),
      {seed: 2},
    );
  });

  it('returns the same clusters for any order of the pins', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        expect(clusterPins([...pins].reverse(), getMarkerSize(zoom))).toEqual(
          clusterPins(pins, getMarkerSize(zoom)),
        );
      }),
      {seed: 3, numRuns: 30},
    );
  });

  it('merges pins that are 20 m apart across the antimeridian', () => {
    const pins = createPins([179.9999, -179.9999, 180, -180].map(lng => ({lat: -16.8, lng})));

    expect(clusterPins(pins, getMarkerSize(15))).toHaveLength(1);
  });
});

describe('getVisibleClusters', () => {
  it('returns the pins on both sides of the antimeridian and omits a distant one', () => {
    const pins = createPins([179.99, -179.99, 179].map(lng => ({lat: -16.8, lng})));
    const region = getRegionAround({lat: -16.8, lng: 179.999}, 2);

    expect(getIds(getVisibleClusters(pins, region, PHONE_SIZE, MARKER_SIZE))).toEqual([
      ['pin-0'],
      ['pin-1'],
    ]);
  });

  it.each([PHONE_SIZE, {width: 430, height: 760}, {width: 1024, height: 1200}])(
    'covers 5,000 pins that fill a $width by $height map with at most 60 separate markers',
    size => {
      const region = {lat: 0, lng: 0, latDelta: size.height / 1e4, lngDelta: size.width / 1e4};
      const pointArbitrary = fc.record({
        lat: generateRange(-region.latDelta / 2, region.latDelta / 2),
        lng: generateRange(-region.lngDelta / 2, region.lngDelta / 2),
      });
      const pins = createPins(fc.sample(fc.noBias(pointArbitrary), {seed: 4, numRuns: 5000}));

      const clusters = getVisibleClusters(pins, region, size, MARKER_SIZE);

      expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
      expect(clusters.flat()).toHaveLength(5000);
      expect(
        getMinMarkerDistance(clusters, getMarkerSize(Math.log2((360 * 1e4) / 256))),
      ).toBeGreaterThanOrEqual(1);
    },
  );
});
