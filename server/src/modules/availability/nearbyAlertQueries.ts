import {LIMITS, type Category, type Coordinates} from '@nowish/contract';
import {sql, type Expression} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import {buildDistanceKm, getCellCover} from '../../db/geography';
import {HAS_REMAINING_CAPACITY, isLiveAt} from '../../db/planRow';
import {isCellInRange} from './queries';

// The length in nearby_alerts_cell_index.
const ALERT_CELL_LENGTH = 3;

/** `lat` and `lng` are the position that searches match: the cell centre of a plan that is not public. */
export interface AlertedPlan extends Coordinates {
  id: string;
  hostId: string;
  category: Category;
  startAt: Date;
}

/** At most `maxCount` alerts of `variant` from `startedAt`, for a user with a row in `tableName`. */
export interface AlertLimit {
  tableName: 'nearbyAlerts' | 'availabilityPeriods';
  variant?: 'availability';
  startedAt: Date | Expression<Date>;
  maxCount: number;
}

interface SubscriberGroup {
  timeZone: string;
  userIds: string[];
}

export async function findJoinablePlan(
  database: Database,
  planId: string,
  now: Date,
): Promise<AlertedPlan | undefined> {
  const {rows} = await sql<AlertedPlan>`
    select id, host_id, category, start_at, search_lat as lat, search_lng as lng from plans
    where id = ${planId} and ${isLiveAt(now)} and ${HAS_REMAINING_CAPACITY}`.execute(database);
  return rows[0];
}

/** Returns, by time zone, the users whose alert matches the plan. */
export async function findSubscribersInRange(
  database: Database,
  {lat, lng, category}: AlertedPlan,
): Promise<SubscriberGroup[]> {
  const area = {lat, lng, radius: LIMITS.filterRadiusKm.max};
  const {cells, south, north} = getCellCover(area, ALERT_CELL_LENGTH);
  const {rows} = await sql<SubscriberGroup>`
    select time_zone, json_agg(user_id order by user_id) as user_ids
    from nearby_alerts
    where left(geohash, ${sql.lit(ALERT_CELL_LENGTH)}) = any(${cells})
      and lat between ${south} and ${north} and ${category} = any(categories)
      and ${buildDistanceKm(area, {lat: sql.ref('lat'), lng: sql.ref('lng')})} <= radius_km
    group by time_zone`.execute(database);
  return rows;
}

export async function findAvailableUserIds(
  database: Database,
  plan: AlertedPlan,
  now: Date,
): Promise<string[]> {
  const {rows} = await sql<{userId: string}>`
    select user_id from availabilities
    where ${isCellInRange(plan)} and ${plan.category} = any(categories)
      and ends_at > greatest(${plan.startAt}::timestamptz, ${now})
    order by user_id`.execute(database);
  return rows.map(row => row.userId);
}

/**
 * Returns those of `userIds` who have no RSVP to the plan, are under `limit`, and have had no alert
 * of this host since its start. The row locks make concurrent jobs count serially.
 */
export async function lockRecipientsUnderLimit(
  transaction: Transaction,
  userIds: string[],
  plan: AlertedPlan,
  {tableName, variant, startedAt, maxCount}: AlertLimit,
): Promise<string[]> {
  const query = sql`select user_id from ${sql.table(tableName)} recipient where user_id = any(${userIds})`;
  await sql`${query} order by user_id for no key update`.execute(transaction);
  const isSamePlan = sql`plan_id = ${plan.id} and user_id = recipient.user_id`;
  const {rows} = await sql<{userId: string}>`
    ${query}
      and not exists (select from rsvps where ${isSamePlan} offset 0)
      and not exists (select from notifications where ${isSamePlan} and type = 'nearby_plan' offset 0)
      and (
        select count(*) filter (where variant is not distinct from ${variant ?? null}) < ${maxCount}
          and bool_or(actor_id = ${plan.hostId}) is not true
        from notifications
        where user_id = recipient.user_id and created_at >= ${startedAt} and type = 'nearby_plan'
      )`.execute(transaction);
  return rows.map(row => row.userId);
}
