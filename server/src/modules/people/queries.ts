import {
  DAY_MS,
  LIMITS,
  type Category,
  type Profile,
  type SearchArea,
  type UserName,
} from '@nowish/contract';
import {sql, type NotNull, type RawBuilder} from 'kysely';
import type {RequestContext} from '../../context';
import {buildRowsInArea} from '../../db/buildRowsInArea';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {
  isGoing,
  isPlanVisible,
  isUserDiscoverable,
  isUserVisible,
  wasMessageReadable,
} from '../../access/visibility';
import {isGoingToLivePlan, buildPlanHistory} from '../../access/planHistory';
import {
  bindViewer,
  getViewer,
  buildPlanView,
  type PlanViewRow,
  type Viewer,
} from '../plans/planView';
import {isLiveAt} from '../../db/planRow';
import type {UserSummaryRow} from '../users/userSummary';

interface TimestampPage {
  after: [startAt: Date, userId: string] | undefined;
  limit: number;
}

interface NearbyPersonRow extends UserSummaryRow {
  planId: string;
  pitch: string;
  category: Category;
  startAt: Date;
}

type TrustSignals = Pick<Profile, 'hostedCount' | 'attendedCount' | 'sharedPlanCount'>;

export function findVisibleUser(
  {database, userId: viewerId}: RequestContext,
  userId: string,
): Promise<(UserSummaryRow & {bio: string | null; createdAt: Date}) | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoMediaId', 'bio', 'createdAt'])
    .where('id', '=', userId)
    .where(isUserVisible(viewerId))
    .$narrowType<{displayName: NotNull}>()
    .executeTakeFirst();
}

/** `userId` is the viewer. */
interface ProfileParameters {
  userId: string;
  profileUserId: string;
  now: Date;
}

function defineLivePlansStatement(
  statementName: string,
  buildCondition: (bind: ParameterBinder<ProfileParameters>) => RawBuilder<unknown>,
): (context: RequestContext, profileUserId: string) => Promise<PlanViewRow[]> {
  const selectPlans = defineStatement<ProfileParameters & Viewer, PlanViewRow>(
    statementName,
    bind => sql`
      select ${buildPlanView(bindViewer(bind))} from plans
      where ${buildCondition(bind)} and ${isLiveAt(bind('now'))} and ${isPlanVisible(bind('userId'))}
      order by plans.start_at, plans.id`,
  );
  return (context, profileUserId) =>
    selectPlans(context.database, {...getViewer(context), profileUserId, now: context.now});
}

export const findHostedLivePlans = defineLivePlansStatement(
  'select_hosted_live_plans',
  bind => sql`plans.host_id = ${bind('profileUserId')}`,
);

/** Empty if the user has blocked the viewer, who could otherwise check whether they still attend. */
export const findSharedLivePlans = defineLivePlansStatement(
  'select_shared_live_plans',
  bind => sql`
    ${isGoingToLivePlan(bind('profileUserId'))} and ${isGoing(bind('userId'))} and not exists (
      select from user_blocks where blocker_id = ${bind('profileUserId')} and blocked_id = ${bind('userId')}
    )`,
);

/** Counts only plans that ended without being cancelled. */
export function getTrustSignals(
  {database, userId: viewerId, now}: RequestContext,
  userId: string,
): Promise<TrustSignals> {
  const countPlans = (condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(count(*) filter (where ${condition}))::integer`;
  // One index range, where `isGoing` would be a lookup per plan.
  const viewerPlanIds = sql`select plan_id from rsvps where user_id = ${viewerId} and state = 'going'`;
  return database
    .selectFrom(sql`(${buildPlanHistory(userId)})`.as('history'))
    .select([
      countPlans(sql`host_id = ${userId}`).as('hostedCount'),
      countPlans(sql`host_id is distinct from ${userId}`).as('attendedCount'),
      countPlans(sql`${userId !== viewerId} and id in (${viewerPlanIds})`).as('sharedPlanCount'),
    ])
    .where(sql<boolean>`rsvp_state = 'going' and cancelled_at is null and end_at <= ${now}`)
    .executeTakeFirstOrThrow();
}

/** Lists each attendee once, with their soonest plan in `area`. The order reveals no distance. */
export async function findNearbyPeople(
  {database, userId: viewerId, now}: RequestContext,
  area: SearchArea,
  {after, limit}: TimestampPage,
): Promise<NearbyPersonRow[]> {
  const nearbyPlans = buildRowsInArea('plans', ['id', 'hostId', 'startAt'], area, isLiveAt(now));
  // OFFSET 0 keeps the subqueries in order, so that users are read only until the page is full.
  const {rows} = await sql<NearbyPersonRow>`
    select person.*, attendee.plan_id, attendee.start_at from (
      select * from (
        select distinct on (user_id) user_id, plans.id as plan_id, start_at
        from (${nearbyPlans}) plans,
          lateral (select user_id from rsvps where plan_id = plans.id and state = 'going' offset 0) rsvp
        where distance_km <= ${area.radius} and ${isPlanVisible(viewerId)}
        order by user_id, start_at, plans.id
      ) soonest
      where ${after ? sql`(start_at, user_id) > (${sql.join(after)})` : sql`true`}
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

/**
 * Lists the people with whom the viewer recently shared a plan, latest plan first. It ignores
 * blocks, so it omits anyone who joined only after the viewer had left: their name would reveal
 * where they are going.
 */
export async function findRecentPeople(
  {database, userId: viewerId, now}: RequestContext,
  {after, limit}: TimestampPage,
): Promise<(UserName & {startAt: Date})[]> {
  const endedAfter = new Date(now.getTime() - LIMITS.recentPeopleDays * DAY_MS);
  const {rows} = await sql<UserName & {startAt: Date}>`
    select users.id, users.display_name, max(plans.start_at) as start_at
    from (${buildPlanHistory(viewerId)}) plans
    -- OFFSET 0 keeps this as a lookup per recent plan.
    cross join lateral (select * from rsvps where plan_id = plans.id and user_id = ${viewerId} offset 0) own
    join rsvps other on other.plan_id = own.plan_id and other.user_id <> own.user_id
    join users on users.id = other.user_id
    where plans.end_at >= ${endedAfter}
      and (
        case
          when (own.state = 'going') = (other.state = 'going') then true
          when own.state = 'going' then own.plan_version < other.plan_version
          else other.plan_version < own.plan_version
        end
        or exists (
          select from messages
          where sender_id = other.user_id and messages.plan_id = own.plan_id and ${wasMessageReadable('own')}
        )
      )
    group by users.id
    having ${after ? sql`(max(plans.start_at), users.id) < (${sql.join(after)})` : sql`true`}
    order by max(plans.start_at) desc, users.id desc
    limit ${limit}
  `.execute(database);
  return rows;
}
