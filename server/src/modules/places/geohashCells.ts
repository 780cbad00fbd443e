import {getDistanceKm, toDegrees, toRadians, type Coordinates} from '@nowish/contract';
import ngeohash from 'ngeohash';
import {GEOHASH_ALPHABET} from '../../db/geography';

// Covers the rounding difference from a distance that PostgreSQL computes.
const MARGIN_KM = 1e-6;

export interface GeohashCell {
  /** Empty for the whole Earth. */
  prefix: string;
  /** No point of the cell is closer to the centre of the search. */
  minDistanceKm: number;
}

/** Exact for a cell that is less than a quarter of a great circle from `origin`. */
function getCellDistanceKm(origin: Coordinates, prefix: string): number {
  const [south, west, north, east] = ngeohash.decode_bbox(prefix);
  const centerLngDelta = Math.abs((((west + east) / 2 - origin.lng + 540) % 360) - 180);
  const lngDelta = Math.max(0, centerLngDelta - (east - west) / 2);
  // The closest point of another meridian is nearer to the pole than `origin` is.
  const originLat = toRadians(origin.lat);
  const closestLat = toDegrees(
    Math.atan2(Math.sin(originLat), Math.cos(originLat) * Math.cos(toRadians(lngDelta))),
  );
  return getDistanceKm(origin, {
    lat: Math.min(north, Math.max(south, closestLat)),
    lng: origin.lng + lngDelta,
  });
}

export function splitCell(cell: GeohashCell, center: Coordinates): GeohashCell[] {
  return Array.from(GEOHASH_ALPHABET, character => {
    const prefix = cell.prefix + character;
    return {prefix, minDistanceKm: getCellDistanceKm(center, prefix) - MARGIN_KM};
  });
}
