import {KM_PER_LATITUDE_DEGREE} from '@nowish/contract';
import {findRadiusOffer, getRadiusOptionsKm} from '../../../src/components/Explore/radiusOptions';
import {filtersSchema} from '../../../src/store/explore/filters';

it.each([
  [[12, 24, 40], 10, {radiusKm: 25, planCount: 2}],
  [[40], 10, {radiusKm: 50, planCount: 1}],
  [[3, 8], 2, {radiusKm: 5, planCount: 1}],
  [[], 10, undefined],
])(
  'findRadiusOffer for pins at %j km and a radius of %d km is %j',
  (distancesKm, radius, expectedOffer) => {
    const pins = distancesKm.map(distanceKm => ({
      lat: distanceKm / KM_PER_LATITUDE_DEGREE,
      lng: 0,
    }));

    expect(findRadiusOffer(pins, {lat: 0, lng: 0, radius}, false)).toEqual(expectedOffer);
  },
);

it.each([false, true])('every radius option can be stored when usesMiles is %s', usesMiles => {
  for (const radiusKm of getRadiusOptionsKm(usesMiles))
    expect(filtersSchema.shape.radiusKm.parse(radiusKm)).toBe(radiusKm);
});
