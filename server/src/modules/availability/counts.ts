import {
  CATEGORIES,
  getCellCenter,
  getDistanceKm,
  LIMITS,
  type AvailabilityCounts,
  type Category,
  type Coordinates,
} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {
  selectAvailabilities,
  selectCountsInRange,
  type AvailabilityRow,
  type CountRow,
} from './queries';

const CELL_GEOHASH_LENGTH = 5;

/** Returns the centre of the cell, about 5 km wide, that contains the position. */
export function getAvailabilityCell(position: Coordinates): Coordinates {
  return getCellCenter(position, CELL_GEOHASH_LENGTH);
}

export function areCellsInRange(cell: Coordinates, otherCell: Coordinates): boolean {
  return getDistanceKm(cell, otherCell) <= LIMITS.availability.radiusKm;
}

/** Sums the `countRows` around `cell`, without the viewer's own availability. */
export function sumCounts(
  countRows: CountRow[],
  cell: Coordinates,
  ownAvailability: AvailabilityRow | undefined,
): AvailabilityCounts {
  const terms =
    ownAvailability && areCellsInRange(cell, ownAvailability)
      ? [...countRows, {categories: ownAvailability.categories, userCount: -1}]
      : countRows;
  // The two inputs are separate reads, between which the viewer may have turned it on.
  const countUsers = (category?: Category): number =>
    Math.max(
      0,
      terms
        .filter(({categories}) => !category || categories.includes(category))
        .reduce((sum, {userCount}) => sum + userCount, 0),
    );
  return {
    totalCount: countUsers(),
    categoryCounts: Object.fromEntries(
      CATEGORIES.map(category => [category, countUsers(category)]),
    ) as Record<Category, number>,
  };
}

export async function getAvailabilityCounts(
  {database, userId, now}: Pick<RequestContext, 'database' | 'userId' | 'now'>,
  position: Coordinates,
): Promise<AvailabilityCounts> {
  const cell = getAvailabilityCell(position);
  const countRows = await selectCountsInRange(database, {...cell, now});
  const [ownAvailability] =
    countRows.length > 0 ? await selectAvailabilities(database, {userIds: [userId], now}) : [];
  return sumCounts(countRows, cell, ownAvailability);
}
