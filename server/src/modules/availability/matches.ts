import type {AvailabilityCounts, Category} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {createNotifications} from '../notifications/createNotifications';
import {sumCounts} from './counts';
import {
  claimMatches,
  selectCountsInRange,
  selectUnmatchedUserIds,
  type AvailabilityRow,
  type CountRow,
} from './queries';

/** Returns those of `categories` that other people share, the most common first. */
function listSharedCategories(
  categories: Category[],
  {categoryCounts}: AvailabilityCounts,
): Category[] {
  return categories
    .filter(category => categoryCounts[category] > 0)
    .sort((first, second) => categoryCounts[second] - categoryCounts[first]);
}

/**
 * Notifies a user who starts a period if the people of `countRows` overlap. It runs before
 * `upsertAvailability`, which then stores them as matched, so they need no second commit.
 */
export async function notifyOwnMatch(
  transaction: Transaction,
  availability: AvailabilityRow,
  countRows: CountRow[],
  now: Date,
): Promise<void> {
  const [variant] = listSharedCategories(
    availability.categories,
    sumCounts(countRows, availability, undefined),
  );
  if (!variant) return;
  await createNotifications(transaction, {
    type: 'availability_match',
    variant,
    recipientIds: [availability.userId],
    now,
  });
}

/** Runs after the commit of `availability`, so that the later of two concurrent users sees both. */
export async function notifyMatches(
  {database, now}: RequestContext,
  availability: AvailabilityRow,
): Promise<void> {
  const unmatchedUsers = await selectUnmatchedUserIds(database, {...availability, now});
  if (unmatchedUsers.length === 0) return;
  const countRows = await selectCountsInRange(database, {...availability, now});
  const categories = listSharedCategories(
    availability.categories,
    sumCounts(countRows, availability, availability),
  );
  if (categories.length === 0) return;
  await runTransaction(database, async transaction => {
    const matches = await claimMatches(transaction, {...availability, categories, now});
    for (const variant of categories) {
      const recipientIds = matches
        .filter(
          match => categories.find(category => match.categories.includes(category)) === variant,
        )
        .map(match => match.userId);
      await createNotifications(transaction, {
        type: 'availability_match',
        variant,
        recipientIds,
        now,
      });
    }
  });
}
