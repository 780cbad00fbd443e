import {toDegrees, type Coordinates} from '@nowish/contract';
import type {WorldPoint} from '../../src/utils/mercator';

export {projectCoordinates, type WorldPoint} from '../../src/utils/mercator';

export function unprojectPoint({x, y}: WorldPoint): Coordinates {
  return {lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))), lng: x * 360 - 180};
}

export function getPointDistance(start: WorldPoint, end: WorldPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: WorldPoint, end: WorldPoint, fraction: number): WorldPoint {
  return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
}

export function getBounds(points: WorldPoint[]): [northWest: WorldPoint, southEast: WorldPoint] {
  const northWest = {x: Infinity, y: Infinity};
  const southEast = {x: -Infinity, y: -Infinity};
  for (const {x, y} of points) {
    northWest.x = Math.min(northWest.x, x);
    northWest.y = Math.min(northWest.y, y);
    southEast.x = Math.max(southEast.x, x);
    southEast.y = Math.max(southEast.y, y);
  }
  return [northWest, southEast];
}
