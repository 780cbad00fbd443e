import {toRadians, type Coordinates} from '@nowish/contract';

/** A Web Mercator position. The world spans [0, 1] on both axes, from the north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MAX_LATITUDE = 85.05;

export function projectCoordinates({lat, lng}: Coordinates): WorldPoint {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(toRadians(clampedLat))) / (2 * Math.PI)};
}
