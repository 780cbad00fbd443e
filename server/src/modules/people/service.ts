import {
  idSchema,
  type NearbyPeopleQuery,
  type NearbyPerson,
  type Page,
  type PageQuery,
  type PeopleSearchQuery,
  type Plan,
  type Profile,
  type UserName,
  type UserSummary,
} from '@nowish/contract';
import {z} from 'zod';
import type {RequestContext} from '../../context';
import {ApiError} from '../../errors';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {toSearchText} from '../../search/searchTerms';
import {serializePlan} from '../plans/planView';
import {serializeUserSummary} from '../users/userSummary';
import {
  findHostedLivePlans,
  findNearbyPeople,
  findRecentPeople,
  findSharedLivePlans,
  findVisibleUser,
  getTrustSignals,
} from './queries';
import {findPeopleByName} from './searchQueries';

const searchCursorSchema = z.tuple([
  z.int(),
  z.int(),
  z.string().refine(term => !term.includes('\0')),
  idSchema,
]);

export async function searchPeople(
  {database, config, userId}: RequestContext,
  {q, cursor, limit}: PeopleSearchQuery,
): Promise<Page<UserSummary>> {
  const searchText = toSearchText(q);
  // A query of punctuation folds to the empty prefix, which would list every user.
  if (searchText === '') return {items: [], nextCursor: null};
  const rows = await findPeopleByName(database, {
    viewerId: userId,
    searchText,
    after: decodeCursor(cursor, searchCursorSchema),
    limit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    ({lookupWordIndex, tier, term, id}) => [lookupWordIndex, tier, term, id],
    row => serializeUserSummary(config, row),
  );
}

function getTimestampSortKey({startAt, id}: {startAt: Date; id: string}): unknown {
  return [startAt, id];
}

export async function listNearbyPeople(
  context: RequestContext,
  {cursor, limit, ...area}: NearbyPeopleQuery,
): Promise<Page<NearbyPerson>> {
  const after = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findNearbyPeople(context, area, {after, limit: limit + 1});
  return createPage(rows, limit, getTimestampSortKey, row => ({
    ...serializeUserSummary(context.config, row),
    planId: row.planId,
    planPitch: row.pitch,
    planCategory: row.category,
  }));
}

export async function listRecentPeople(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<UserName>> {
  const after = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findRecentPeople(context, {after, limit: limit + 1});
  return createPage(rows, limit, getTimestampSortKey, ({id, displayName}) => ({id, displayName}));
}

export async function getProfile(context: RequestContext, userId: string): Promise<Profile> {
  const user = await findVisibleUser(context, userId);
  if (!user) throw new ApiError('NOT_FOUND');
  const [plans, trustSignals] = await Promise.all([
    findHostedLivePlans(context, userId),
    getTrustSignals(context, userId),
  ]);
  return {
    ...serializeUserSummary(context.config, user),
    ...trustSignals,
    bio: user.bio,
    joinedMonth: user.createdAt.toISOString().slice(0, 'YYYY-MM'.length),
    upcomingPlans: plans.map(plan => serializePlan(context, plan)),
  };
}

export async function listSharedPlans(context: RequestContext, userId: string): Promise<Plan[]> {
  const plans = await findSharedLivePlans(context, userId);
  return plans.map(plan => serializePlan(context, plan));
}
