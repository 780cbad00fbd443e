import {
  idSchema,
  type NearbyPeopleQuery,
  type NearbyPerson,
  type Page,
  type PageQuery,
  type PeopleSearchQuery,
  type Plan,
  type Profile,
  type RecentPerson,
  type UserSummary,
} from '@nowish/contract';
import {z} from 'zod';
import type {RequestContext} from '../../context';
import {ApiError} from '../../errors';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {findPlansByIds} from '../plans/planDetail';
import {serializeUserSummary} from '../users/userSummary';
import {
  findHostedLivePlanIds,
  findNearbyPeople,
  findSharedLivePlanIds,
  findVisibleUser,
  getTrustCounts,
} from './queries';
import {findRecentPeople} from './recentPeopleQueries';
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
  const rows = await findPeopleByName(database, {
    viewerId: userId,
    name: q,
    cursor: decodeCursor(cursor, searchCursorSchema),
    limit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    ({attemptIndex, tier, term, id}) => [attemptIndex, tier, term, id],
    row => serializeUserSummary(config, row),
  );
}

export async function listNearbyPeople(
  context: RequestContext,
  {cursor, limit, ...area}: NearbyPeopleQuery,
): Promise<Page<NearbyPerson>> {
  const cursorKey = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findNearbyPeople(context, area, {cursorKey, limit: limit + 1});
  return createPage(
    rows,
    limit,
    ({startAt, id}) => [startAt, id],
    row => ({
      ...serializeUserSummary(context.config, row),
      planId: row.planId,
      planPitch: row.pitch,
      planCategory: row.category,
    }),
  );
}

export async function listRecentPeople(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<RecentPerson>> {
  const cursorKey = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findRecentPeople(context, {cursorKey, limit: limit + 1});
  return createPage(
    rows,
    limit,
    ({sharedAt, id}) => [sharedAt, id],
    row => ({
      ...serializeUserSummary(context.config, row),
      role: row.role,
      planPitch: row.planPitch,
      sharedAt: row.sharedAt.toISOString(),
    }),
  );
}

export async function getProfile(context: RequestContext, userId: string): Promise<Profile> {
  const user = await findVisibleUser(context, userId);
  if (!user) throw new ApiError('NOT_FOUND');
  const [plans, trustCounts] = await Promise.all([
    findHostedLivePlanIds(context, userId).then(planIds => findPlansByIds(context, planIds)),
    getTrustCounts(context, userId),
  ]);
  return {
    ...serializeUserSummary(context.config, user),
    ...trustCounts,
    bio: user.bio,
    joinedMonth: user.createdAt.toISOString().slice(0, 'YYYY-MM'.length),
    upcomingPlans: plans,
  };
}

export async function listSharedPlans(context: RequestContext, userId: string): Promise<Plan[]> {
  return findPlansByIds(context, await findSharedLivePlanIds(context, userId));
}
