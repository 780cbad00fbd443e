import type {Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {DateTime} from 'luxon';
import type {Database} from '../db/database';
import {findNearestCity} from '../modules/places/nearestCity';

interface WeeklyTotals {
  week: string;
  city: string;
  newMemberCount: number;
  activeMemberCount: number;
  planCount: number;
  joinedPlanCount: number;
  linkJoinCount: number;
}

/** One row for each sign-up, post, RSVP change and message since `startAt`, placed to about 1 km. */
function buildActivity(startAt: Date): RawBuilder<unknown> {
  return sql`(
    select type, user_id, occurred_at, round(lat * 100) / 100 as lat, round(lng * 100) / 100 as lng from (
      select 'sign_up' as type, users.id as user_id, created_at as occurred_at,
        coalesce(cities.lat, last_lat) as lat, coalesce(cities.lng, last_lng) as lng
      from users left join cities on cities.id = city_id
      union all
      select case
          when exists (select from rsvps where plan_id = plans.id and user_id is distinct from host_id and has_joined)
          then 'joined_plan' else 'empty_plan'
        end, host_id, created_at, lat, lng
      from plans
      union all
      select type, user_id, occurred_at, lat, lng from plans join (
        select 'rsvp' as type, plan_id, user_id, changed_at as occurred_at from rsvps where state <> 'removed'
        union all
        select 'link_join', plan_id, user_id, link_joined_at from rsvps
        union all
        select 'message', plan_id, sender_id, sent_at from messages where message_type <> 'system'
      ) plan_activity on plan_id = plans.id
    ) activity
    where occurred_at >= ${startAt}
  )`;
}

async function findWeeklyTotals(database: Database, startAt: Date): Promise<WeeklyTotals[]> {
  const {rows: points} = await sql<Coordinates>`
    select distinct lat, lng from ${buildActivity(startAt)} activity where lat is not null
  `.execute(database);
  const locatedPoints = [];
  for (const point of points)
    locatedPoints.push({...point, id: (await findNearestCity(database, point))?.id});

  const {rows} = await sql<WeeklyTotals>`
    select week,
      case when grouping(point.id) = 1 then 'All'
        else coalesce(min(cities.name || ', ' || country_code), 'Unknown') end as city,
      count(*) filter (where type = 'sign_up')::integer as new_member_count,
      count(distinct user_id) filter (where type <> 'sign_up')::integer as active_member_count,
      count(*) filter (where type in ('joined_plan', 'empty_plan'))::integer as plan_count,
      count(*) filter (where type = 'joined_plan')::integer as joined_plan_count,
      count(*) filter (where type = 'link_join')::integer as link_join_count
    from ${buildActivity(startAt)} activity
    cross join to_char(date_trunc('week', occurred_at at time zone 'UTC'), 'YYYY-MM-DD') week
    left join json_to_recordset(${JSON.stringify(locatedPoints)}) point (lat float8, lng float8, id integer)
      using (lat, lng)
    left join cities on cities.id = point.id
    group by week, rollup (point.id)
    order by week desc, grouping(point.id) desc, active_member_count desc, city
  `.execute(database);
  return rows;
}

function formatTotals(totals: WeeklyTotals): string[] {
  const {week, city, newMemberCount, activeMemberCount, planCount, linkJoinCount} = totals;
  const joinedShare =
    planCount === 0 ? '-' : `${Math.round((100 * totals.joinedPlanCount) / planCount)}%`;
  return [week, city, newMemberCount, activeMemberCount, planCount, joinedShare, linkJoinCount].map(
    String,
  );
}

const HEADINGS = [
  'Week',
  'City',
  'New members',
  'Active members',
  'Plans',
  'With a joiner',
  'Joins by link',
];
const TEXT_COLUMN_COUNT = 2;

/** Prints the totals of the last `weekCount` weeks, which start on Monday in UTC. */
export async function printStats(database: Database, weekCount: number, now: Date): Promise<void> {
  const startAt = DateTime.fromJSDate(now, {zone: 'utc'})
    .startOf('week')
    .minus({weeks: weekCount - 1});
  const rows = [
    HEADINGS,
    ...(await findWeeklyTotals(database, startAt.toJSDate())).map(formatTotals),
  ];
  const widths = HEADINGS.map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  for (const row of rows) {
    const cells = row.map((cell, index) =>
      index < TEXT_COLUMN_COUNT
        ? cell.padEnd(widths[index] ?? 0)
        : cell.padStart(widths[index] ?? 0),
    );
    console.log(cells.join('  '));
  }
}
