import {LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import {buildRowsInArea} from '../../db/buildRowsInArea';
import type {PlanRow} from '../../db/planRow';

interface SubscriberGroup {
  timeZone: string;
  userIds: string[];
}

/** Returns, by time zone, the users whose alert matches the plan and who have no RSVP to it. */
export async function findSubscribersInRange(
  database: Database,
  {id, lat, lng, category}: PlanRow,
): Promise<SubscriberGroup[]> {
  const alerts = buildRowsInArea(
    'nearbyAlerts',
    ['userId', 'timeZone', 'radiusKm'],
    {lat, lng, radius: LIMITS.filterRadiusKm.max},
    sql`${category} = any(categories)`,
  );
  const {rows} = await sql<SubscriberGroup>`
    select alert.time_zone, json_agg(alert.user_id order by alert.user_id) as user_ids
    from (${alerts}) alert
    where distance_km <= radius_km
      and not exists (select from rsvps where plan_id = ${id} and user_id = alert.user_id)
    group by alert.time_zone`.execute(database);
  return rows;
}

/**
 * Returns those of `userIds` who are under the daily cap and have no alert for this plan yet. The
 * row locks make concurrent jobs count serially.
 */
export async function lockSubscribersUnderDailyCap(
  transaction: Transaction,
  userIds: string[],
  planId: string,
  dayStart: Date,
): Promise<string[]> {
  await sql`
    select from nearby_alerts where user_id = any(${userIds}) order by user_id for no key update
  `.execute(transaction);
  const {rows} = await sql<{userId: string}>`
    select user_id from nearby_alerts alert
    where user_id = any(${userIds})
      and (
        select count(*) from notifications
        where user_id = alert.user_id and created_at >= ${dayStart} and type = 'nearby_plan'
      ) < ${LIMITS.nearbyAlert.dailyCount}
      and not exists (
        select from notifications
        where plan_id = ${planId} and user_id = alert.user_id and type = 'nearby_plan'
        offset 0
      )`.execute(transaction);
  return rows.map(row => row.userId);
}
