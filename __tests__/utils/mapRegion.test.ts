import {getDistanceKm} from '@nowish/contract';
import {
  getBoundingRegion,
  getEnclosingArea,
  getRegionAround,
  isInRegion,
} from '../../src/utils/mapRegion';

it.each([0, -34.9, 78])('getRegionAround extends 2 km north and east at latitude %d', lat => {
  const center = {lat, lng: 10};
  const region = getRegionAround(center, 2);

  expect(getDistanceKm(center, {lat: lat + region.latDelta / 2, lng: 10})).toBeCloseTo(2);
  expect(getDistanceKm(center, {lat, lng: 10 + region.lngDelta / 2})).toBeCloseTo(2);
  expect(getEnclosingArea(region).radius).toBeCloseTo(2 * Math.SQRT2);
});

it('getBoundingRegion and isInRegion take the short way across the antimeridian', () => {
  const region = getBoundingRegion([
    {lat: -17, lng: 179},
    {lat: -15, lng: -177},
  ]);

  expect(region).toEqual({lat: -16, lng: -179, latDelta: 2, lngDelta: 4});
  expect(isInRegion({lat: -16, lng: 179.5}, region)).toBe(true);
  expect(isInRegion({lat: -16, lng: 178.5}, region)).toBe(false);
});
