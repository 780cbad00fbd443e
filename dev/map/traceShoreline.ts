import KDBush from 'kdbush';
import {getBounds, getPointDistance, interpolatePoint, type WorldPoint} from './projection';

// In world units; about 200 m at Montevideo's latitude. A narrower inlet counts as land.
const CIRCLE_RADIUS = 6e-6;
const SAMPLE_SPACING = CIRCLE_RADIUS / 4;
const ANGLE_TOLERANCE = 1e-6;
const FULL_TURN = 2 * Math.PI;

function sampleLine(line: WorldPoint[]): WorldPoint[] {
  return line.flatMap((start, index) => {
    const end = line[index + 1] ?? start;
    const count = Math.max(1, Math.ceil(getPointDistance(start, end) / SAMPLE_SPACING));
    return Array.from({length: count}, (_, step) => interpolatePoint(start, end, step / count));
  });
}

/**
 * Estimates a south-facing shore from the lines that are mapped on land, by ball pivoting: a circle
 * rolls along their southern side from west to east, and the points that it touches are returned.
 */
export function traceShoreline(landLines: WorldPoint[][]): WorldPoint[] {
  const points = landLines.flatMap(sampleLine);
  const spatialIndex = new KDBush(points.length);
  for (const {x, y} of points) spatialIndex.add(x, y);
  spatialIndex.finish();

  const [{x: west}, {x: east}] = getBounds(points);
  const westEdgePoints = points.filter(({x}) => x < west + SAMPLE_SPACING);
  let contact = {point: {x: west, y: getBounds(westEdgePoints)[1].y}, angleToCenter: Math.PI};
  const shoreline = [contact.point];
  while (contact.point.x < east - SAMPLE_SPACING && shoreline.length < points.length) {
    const {point: pivot, angleToCenter} = contact;
    let minRotation = Infinity;
    for (const index of spatialIndex.within(pivot.x, pivot.y, 2 * CIRCLE_RADIUS)) {
      const point = points[index] as WorldPoint;
      const distance = getPointDistance(pivot, point);
      const bearing = Math.atan2(point.y - pivot.y, point.x - pivot.x);
      const spread = Math.acos(distance / (2 * CIRCLE_RADIUS));
      const rotation =
        (angleToCenter - bearing - spread + ANGLE_TOLERANCE + 2 * FULL_TURN) % FULL_TURN;
      if (distance > 0 && rotation < minRotation) {
        minRotation = rotation;
        contact = {point, angleToCenter: bearing + Math.PI - spread};
      }
    }
    shoreline.push(contact.point);
  }
  return shoreline;
}
