import {getDistanceKm, placeNameSchema} from '@nowish/contract';
import fc from 'fast-check';
import {createI18n} from '../../../src/i18n';
import {
  createApproximatePlace,
  generatePlaceName,
  getDefaultPlace,
  getDevicePlace,
} from '../../../src/store/planForm/placeRules';

const PORTO = {lat: 41.1496, lng: -8.611};
const LISBON = {lat: 38.7251, lng: -9.1498};

describe('the default pin', () => {
  it('is the same approximate point for every position in a cell, within 110 m of each', () => {
    const positionArbitrary = fc.record({
      lat: fc.double({min: -85, max: 85, noNaN: true}),
      lng: fc.double({min: -180, max: 180, noNaN: true}),
    });
    fc.assert(
      fc.property(positionArbitrary, position => {
        const place = createApproximatePlace(position);

        expect(place.isApproximate).toBe(true);
        expect(getDistanceKm(place, position)).toBeLessThan(0.11);
        expect(createApproximatePlace({lat: place.lat + 0.0005, lng: place.lng - 0.0005})).toEqual(
          place,
        );
      }),
      {seed: 1},
    );
  });

  it('requires a position accurate to 200 m', () => {
    expect(getDevicePlace({...PORTO, accuracyM: 200})).toEqual(createApproximatePlace(PORTO));
    expect(getDevicePlace({...PORTO, accuracyM: 201})).toBeNull();
    expect(getDevicePlace(null)).toBeNull();
  });

  it('applies only while the device is inside the browsed area', () => {
    const devicePlace = createApproximatePlace(PORTO);

    expect(getDefaultPlace(devicePlace, {...PORTO, radius: 10})).toBe(devicePlace);
    expect(getDefaultPlace(devicePlace, {...LISBON, radius: 10})).toBeNull();
  });
});

describe('generatePlaceName', () => {
  const {t} = createI18n('en');

  it('names the pin after the closest place', () => {
    expect(generatePlaceName('Escaramuza', t)).toBe('Near Escaramuza');
  });

  it.each([
    ['no closest place', null],
    ['a closest place of 100 characters', '🏳️‍🌈'.repeat(100)],
  ])('returns a valid name for %s', (_, nearestName) => {
    expect(placeNameSchema.safeParse(generatePlaceName(nearestName, t)).success).toBe(true);
  });
});
