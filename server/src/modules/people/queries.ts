import type {Category, Group, SearchArea, TrustSignals} from '@nowish/contract';
import {sql, type NotNull, type RawBuilder} from 'kysely';
import {isGroupMember} from '../../access/groupPolicy';
import {buildTrustCounts, isGoingToLivePlan} from '../../access/planHistory';
import {hasFullAccess} from '../../access/planPolicy';
import {isGoing, isUserDiscoverable, isUserVisible} from '../../access/visibility';
import type {RequestContext} from '../../context';
import {isLiveAt} from '../../db/planRow';
import {findOwnGroups} from '../groups/queries';
import {buildLivePlansInArea} from '../plans/searchQueries';
import type {UserSummaryRow} from '../users/userSummary';

export interface TimestampPage {
  cursorKey: [startAt: Date, userId: string] | undefined;
  limit: number;
}

interface NearbyPersonRow extends UserSummaryRow {
  planId: string;
  pitch: string;
  category: Category;
  startAt: Date;
}

type TrustCounts = Omit<TrustSignals, 'joinedMonth'>;

interface ProfileRow extends UserSummaryRow {
  bio: string | null;
  createdAt: Date;
}

export function findVisibleUser(
  {database, userId: viewerId}: RequestContext,
  userId: string,
): Promise<ProfileRow | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoMediaId', 'bio', 'createdAt'])
    .where('id', '=', userId)
    .where(isUserVisible(viewerId))
    .$narrowType<{displayName: NotNull}>()
    .executeTakeFirst();
}

async function findLivePlanIds(
  {database, now}: RequestContext,
  condition: RawBuilder<boolean>,
): Promise<string[]> {
  const rows = await database
    .selectFrom('plans')
    .select('id')
    .where(condition)
    .where(isLiveAt(now))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return rows.map(({id}) => id);
}

export function findHostedLivePlanIds(context: RequestContext, userId: string): Promise<string[]> {
  return findLivePlanIds(context, sql`plans.host_id = ${userId}`);
}

/** What the two share is hidden from a viewer whom the user has blocked, who could otherwise track it. */
function hasBlocked(userId: string, viewerId: string): RawBuilder<boolean> {
  return sql`exists (select from user_blocks where blocker_id = ${userId} and blocked_id = ${viewerId})`;
}

export function findSharedLivePlanIds(context: RequestContext, userId: string): Promise<string[]> {
  const viewerId = context.userId;
  return findLivePlanIds(
    context,
    sql`${isGoingToLivePlan(userId)} and ${isGoing(viewerId)} and not ${hasBlocked(userId, viewerId)}`,
  );
}

export async function findSharedGroups(
  {database, userId: viewerId}: RequestContext,
  userId: string,
): Promise<Group[]> {
  const isShared = sql<boolean>`${isGroupMember(userId)} and not ${hasBlocked(userId, viewerId)}`;
  return (await findOwnGroups(database, viewerId, isShared)).map(({joinOrder, ...group}) => group);
}

export function getTrustCounts(
  {database, userId: viewerId, now}: RequestContext,
  userId: string,
): Promise<TrustCounts> {
  return database
    .selectFrom(sql<TrustCounts>`(${buildTrustCounts(viewerId, userId, now)})`.as('counts'))
    .selectAll()
    .executeTakeFirstOrThrow();
}

/** Lists each attendee once, with their soonest plan in `area`. The order reveals no distance. */
export async function findNearbyPeople(
  {database, userId: viewerId, now}: RequestContext,
  area: SearchArea,
  {cursorKey, limit}: TimestampPage,
): Promise<NearbyPersonRow[]> {
  const nearbyPlans = buildLivePlansInArea(area, now);
  // OFFSET 0 keeps the subqueries in order, so that users are read only until the page is full.
  const {rows} = await sql<NearbyPersonRow>`
    select person.*, attendee.plan_id, attendee.start_at from (
      select * from (
        select distinct on (user_id) user_id, plans.id as plan_id, start_at
        from (${nearbyPlans}) plans,
          lateral (select user_id from rsvps where plan_id = plans.id and state = 'going' offset 0) rsvp
        where ${hasFullAccess(viewerId)}
        order by user_id, start_at, plans.id
      ) soonest
      where ${cursorKey ? sql`(start_at, user_id) > (${sql.join(cursorKey)})` : sql`true`}
      order by start_at, user_id
      offset 0
    ) attendee, lateral (
      select users.id, display_name, photo_media_id, pitch, category from users, plans
      where users.id = attendee.user_id and plans.id = attendee.plan_id
        and ${isUserDiscoverable(viewerId)}
      offset 0
    ) person
    order by attendee.start_at, attendee.user_id
    limit ${limit}
  `.execute(database);
  return rows;
}
