import {getDistanceKm, LIMITS, type Coordinates, type SearchArea} from '@nowish/contract';
import {KM_PER_MILE} from '../../utils/Formatter';

export interface RadiusOffer {
  radiusKm: number;
  planCount: number;
}

const {min, max} = LIMITS.filterRadiusKm;
const METRIC_RADII_KM = [min, 5, LIMITS.radiusKm.default, 25, max];
const IMPERIAL_RADII_KM = [
  2 * KM_PER_MILE,
  4 * KM_PER_MILE,
  LIMITS.radiusKm.default,
  15 * KM_PER_MILE,
  30 * KM_PER_MILE,
];

export function getRadiusOptionsKm(usesMiles: boolean): number[] {
  return usesMiles ? IMPERIAL_RADII_KM : METRIC_RADII_KM;
}

/** Returns the smallest option beyond `area.radius` that contains any of `pins`. */
export function findRadiusOffer(
  pins: readonly Coordinates[],
  area: SearchArea,
  usesMiles: boolean,
): RadiusOffer | undefined {
  const distancesKm = pins.map(pin => getDistanceKm(area, pin));
  return getRadiusOptionsKm(usesMiles)
    .map(radiusKm => ({
      radiusKm,
      planCount: distancesKm.filter(distanceKm => distanceKm <= radiusKm).length,
    }))
    .find(({radiusKm, planCount}) => radiusKm > area.radius && planCount > 0);
}
