import fc from 'fast-check';
import {clusterPins, getVisibleClusters, MAX_CLUSTER_COUNT} from '../../src/utils/clustering';
import {getRegionAround} from '../../src/utils/mapRegion';

const PHONE_SIZE = {width: 390, height: 620};

function createPins(points) {
  return points.map((point, index) => ({...point, id: `pin-${index}`, category: 'coffee'}));
}

function getSpacing(zoom) {
  return 50 / (256 * 2 ** zoom);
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
            getIds(clusterPins(pins, getSpacing(zoom)))
              .flat()
              .sort(),
          ).toEqual(expectedIds);
      }),
      {seed: 1, numRuns: 30},
    );
  });

  it('keeps markers a spacing apart and each pin within a spacing of its marker', () => {
    function getMercatorDistance(first, second) {
      const [firstY, secondY] = [first, second].map(({lat}) =>
        Math.log(Math.tan(Math.PI / 4 + (Math.max(-85.05, Math.min(85.05, lat)) * Math.PI) / 360)),
      );
      const lngDistance = 180 - Math.abs(180 - Math.abs(first.lng - second.lng));
      return Math.hypot(lngDistance / 360, (firstY - secondY) / (2 * Math.PI));
    }

    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        const spacing = getSpacing(zoom);
        const clusters = clusterPins(pins, spacing);
        const memberDistances = clusters.flatMap(cluster =>
          cluster.map(pin => getMercatorDistance(pin, cluster[0])),
        );
        const markerDistances = clusters.flatMap(([first], index) =>
          clusters.slice(0, index).map(([second]) => getMercatorDistance(first, second)),
        );
        expect(Math.max(...memberDistances)).toBeLessThan(spacing * 1.001);
        expect(Math.min(...markerDistances)).toBeGreaterThan(spacing * 0.999);
      }),
      {seed: 2},
    );
  });

  it('returns the same clusters for any order of the pins', () => {
    fc.assert(
      fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
        expect(clusterPins([...pins].reverse(), getSpacing(zoom))).toEqual(
          clusterPins(pins, getSpacing(zoom)),
        );
      }),
      {seed: 3, numRuns: 30},
    );
  });

  it('merges pins that are 20 m apart across the antimeridian', () => {
    const pins = createPins([179.9999, -179.9999, 180, -180].map(lng => ({lat: -16.8, lng})));

    expect(clusterPins(pins, getSpacing(15))).toHaveLength(1);
  });
});

describe('getVisibleClusters', () => {
  it('returns the pins on both sides of the antimeridian and omits a distant one', () => {
    const pins = createPins([179.99, -179.99, 179].map(lng => ({lat: -16.8, lng})));
    const region = getRegionAround({lat: -16.8, lng: 179.999}, 2);

    expect(getIds(getVisibleClusters(pins, region, PHONE_SIZE))).toEqual([['pin-0'], ['pin-1']]);
  });

  it.each([PHONE_SIZE, {width: 430, height: 760}, {width: 1024, height: 1200}])(
    'covers 5,000 pins that fill a $width by $height map with at most 148 clusters',
    size => {
      const region = {lat: 0, lng: 0, latDelta: size.height / 1e4, lngDelta: size.width / 1e4};
      const pointArbitrary = fc.record({
        lat: generateRange(-region.latDelta / 2, region.latDelta / 2),
        lng: generateRange(-region.lngDelta / 2, region.lngDelta / 2),
      });
      const pins = createPins(fc.sample(fc.noBias(pointArbitrary), {seed: 4, numRuns: 5000}));

      const clusters = getVisibleClusters(pins, region, size);

      expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
      expect(clusters.flat()).toHaveLength(5000);
    },
  );
});
