import {
  EARTH_RADIUS_KM,
  toDegrees,
  toRadians,
  type Coordinates,
  type SearchArea,
} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import ngeohash from 'ngeohash';

const GEOHASH_LENGTH = 9;
const BITS_PER_CHARACTER = 5;
// Covers rounding error for a point that lies exactly on the circle and on a cell boundary.
const MARGIN_DEGREES = 1e-7;

/** `west` and `east` exceed ±180 when the box crosses the antimeridian. */
interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The cells of one size that cover an area, and the bounds of the area's coordinates. */
export interface CellCover extends BoundingBox {
  cells: string[];
}

type CoordinateOperands = Record<keyof Coordinates, number | Expression<number | null>>;

export function encodeGeohash({lat, lng}: Coordinates): string {
  return ngeohash.encode(lat, lng, GEOHASH_LENGTH);
}

function getBoundingBox({lat, lng, radius}: SearchArea): BoundingBox {
  const latDelta = toDegrees(radius / EARTH_RADIUS_KM) + MARGIN_DEGREES;
  const containsPole = Math.abs(lat) + latDelta >= 90;
  const lngDelta = containsPole
    ? 180
    : toDegrees(Math.asin(Math.min(1, Math.sin(toRadians(latDelta)) / Math.cos(toRadians(lat)))));
  return {
    south: Math.max(-90, lat - latDelta),
    north: Math.min(90, lat + latDelta),
    west: lng - lngDelta,
    east: lng + lngDelta,
  };
}

/** Covers `box` with cells of `length` characters. */
function getCoveringCells(box: BoundingBox, length: number): string[] {
  const gridRowCount = 2 ** Math.floor((length * BITS_PER_CHARACTER) / 2);
  const gridColumnCount = 2 ** Math.ceil((length * BITS_PER_CHARACTER) / 2);
  const cellHeight = 180 / gridRowCount;
  const cellWidth = 360 / gridColumnCount;
  const firstRow = Math.floor((box.south + 90) / cellHeight);
  const lastRow = Math.min(gridRowCount - 1, Math.floor((box.north + 90) / cellHeight));
  const firstColumn = Math.floor((box.west + 180) / cellWidth);
  const lastColumn = Math.floor((box.east + 180) / cellWidth);
  const columnCount = Math.min(gridColumnCount, lastColumn - firstColumn + 1);
  const cellCount = (lastRow - firstRow + 1) * columnCount;

  return Array.from({length: cellCount}, (_value, index) => {
    const row = firstRow + Math.floor(index / columnCount);
    const column = (firstColumn + (index % columnCount) + gridColumnCount) % gridColumnCount;
    return ngeohash.encode((row + 0.5) * cellHeight - 90, (column + 0.5) * cellWidth - 180, length);
  });
}

/** Across the antimeridian, only the cells bound the longitude. */
export function getCellCover(area: SearchArea, cellLength: number): CellCover {
  const box = getBoundingBox(area);
  const cells = getCoveringCells(box, cellLength);
  const crossesAntimeridian = box.west <= -180 || box.east >= 180;
  return crossesAntimeridian ? {cells, ...box, west: -180, east: 180} : {cells, ...box};
}

/** The haversine distance, as `getDistanceKm` computes it outside the database. */
export function buildDistanceKm(
  origin: CoordinateOperands,
  destination: CoordinateOperands,
): RawBuilder<number> {
  return sql`(${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
    sin(radians(${destination.lat}::float8 - ${origin.lat}::float8) / 2) ^ 2
    + cos(radians(${origin.lat})) * cos(radians(${destination.lat}))
      * sin(radians(${destination.lng}::float8 - ${origin.lng}::float8) / 2) ^ 2
  ))))`;
}
