import {KM_PER_LATITUDE_DEGREE, LIMITS, type Category, type Coordinates} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {defineBatchedStatement} from '../../db/batchedStatement';
import {buildDistanceKm} from '../../db/geography';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';
import {buildActiveUserChange} from '../users/userChange';

const EXPIRY_BATCH_SIZE = 500;

/** Publishes that the counts of the cell at the row's `lat` and `lng` changed. */
const COUNT_CHANGE_PUBLICATION = buildPublication(sql<ServerEvent>`json_build_object(
  'type', 'availability_changed', 'cell', json_build_object('lat', lat, 'lng', lng)
)`);

export interface AvailabilityRow extends Coordinates {
  userId: string;
  categories: Category[];
}

/** The number of free people who chose exactly `categories`. */
export interface CountRow {
  categories: Category[];
  userCount: number;
}

type CountParameters = Coordinates & {now: Date};
type MatchParameters = CountParameters & {categories: Category[]};

/** True when the row's `lat` and `lng` are in range of `point`. The band holds five rows of cells. */
export function isCellInRange(
  point: Record<keyof Coordinates, number | Expression<number>>,
): RawBuilder<boolean> {
  const {radiusKm} = LIMITS.availability;
  const latDelta = sql.lit(radiusKm / KM_PER_LATITUDE_DEGREE);
  return sql`(
    lat between ${point.lat}::float8 - ${latDelta} and ${point.lat}::float8 + ${latDelta}
    and ${buildDistanceKm(point, {lat: sql.ref('lat'), lng: sql.ref('lng')})} <= ${sql.lit(radiusKm)}
  )`;
}

/** Reads the stored counts, less the availabilities that expired since the last sweep. */
function buildCountsInRange(bind: ParameterBinder<CountParameters>): RawBuilder<CountRow> {
  const isInRange = isCellInRange({lat: bind('lat'), lng: bind('lng')});
  return sql`
    with counts as (select * from availability_counts where ${isInRange})
    select categories, sum(user_count)::integer as user_count from (
      select categories, user_count from counts
      union all
      select expired.categories, -1 from (select distinct lat, lng from counts) cell, lateral (
        select categories from availabilities
        where lat = cell.lat and lng = cell.lng and ends_at <= ${bind('now')} offset 0
      ) expired
    ) terms
    group by categories`;
}

export const selectCountsInRange = defineBatchedStatement<CountParameters, CountRow>(
  'select_availability_counts',
  // Every client subscribes again after a restart.
  {parameterTypes: {lat: 'float8', lng: 'float8', now: 'timestamptz'}, maxBatchSize: 50},
  buildCountsInRange,
);

/**
 * Saves the user change, and returns no row unless the user is active. `countRows` is empty while
 * the user has a running period, so it never includes them.
 */
export const beginAvailabilityChange = defineStatement<
  CountParameters & {userId: string},
  {countRows: CountRow[]}
>(
  'begin_availability_change',
  bind => sql`
    with changed_user as (${buildActiveUserChange(bind('userId'))})
    select (
      select coalesce(json_agg(json_build_object('categories', categories, 'userCount', user_count)), '[]')
      from (${buildCountsInRange(bind)}) counts
      where not exists (
        select from availability_periods where user_id = ${bind('userId')} and ends_at > ${bind('now')}
      )
    ) as count_rows
    from changed_user`,
);

export const selectAvailabilities = defineStatement<
  {userIds: string[]; now: Date},
  AvailabilityRow
>(
  'select_availabilities',
  bind => sql`
    select user_id, categories, lat, lng from availabilities
    where user_id = any(array(select unnest(${bind('userIds')}::uuid[]))) and ends_at > ${bind('now')}`,
);

/** Starts a period, or extends the running one. Publishes the new cell and the replaced one. */
export const upsertAvailability = defineStatement<AvailabilityRow & {endsAt: Date; now: Date}>(
  'upsert_availability',
  bind => sql`
    with period as (
      insert into availability_periods as stored
      values (${bind('userId')}, ${bind('now')}, ${bind('endsAt')})
      on conflict (user_id) do update set
        started_at = case
          when stored.ends_at > excluded.started_at then stored.started_at else excluded.started_at
        end,
        ends_at = greatest(stored.ends_at, excluded.ends_at)
      returning user_id, started_at
    ), availability as (
      insert into availabilities (user_id, categories, lat, lng, ends_at, is_matched)
      select user_id, ${bind('categories')}, ${bind('lat')}, ${bind('lng')}, ${bind('endsAt')}, exists (
        select from notifications
        where user_id = period.user_id and created_at >= started_at and type = 'availability_match'
      )
      from period
      on conflict (user_id) do update set
        (categories, lat, lng, ends_at, is_matched)
          = (excluded.categories, excluded.lat, excluded.lng, excluded.ends_at, excluded.is_matched)
      returning lat, lng
    )
    select ${COUNT_CHANGE_PUBLICATION} from (
      select lat, lng from availability
      union
      select lat, lng from availabilities where user_id = ${bind('userId')}
    ) cell`,
);

function buildUnmatchedUserIds(bind: ParameterBinder<MatchParameters>): RawBuilder<unknown> {
  return sql`
    select user_id from availabilities
    where not is_matched and ${isCellInRange({lat: bind('lat'), lng: bind('lng')})}
      and categories && ${bind('categories')} and ends_at > ${bind('now')}`;
}

/** Selects the users whom `claimMatches` would return, without a lock. */
export const selectUnmatchedUserIds = defineStatement<MatchParameters, {userId: string}>(
  'select_unmatched_user_ids',
  buildUnmatchedUserIds,
);

/**
 * Marks everyone who overlaps with `categories` around the point as matched, and returns those who
 * were not. Unmatched people do not overlap with each other, so a crowd holds only a few.
 */
export const claimMatches = defineStatement<MatchParameters, AvailabilityRow>(
  'claim_availability_matches',
  bind => sql`
    update availabilities set is_matched = true
    where user_id = any(array(${buildUnmatchedUserIds(bind)} order by user_id for no key update))
    returning user_id, categories, lat, lng`,
);

/** With `endsAfter`, keeps an availability that ends by then. */
export const deleteAvailability = defineStatement<{userId: string; endsAfter?: Date}, unknown>(
  'delete_availability',
  bind => sql`
    delete from availabilities
    where user_id = ${bind('userId')} and (ends_at > ${bind('endsAfter')}) is not false
    returning ${COUNT_CHANGE_PUBLICATION}`,
);

/** Returns a row for each cell of the deleted availabilities. */
export const deleteExpiredBatch = defineStatement<{now: Date}, unknown>(
  'delete_expired_availabilities',
  bind => sql`
    with expired as (
      delete from availabilities where user_id = any(array(
        select user_id from availabilities where ends_at <= ${bind('now')}
        order by ends_at limit ${sql.lit(EXPIRY_BATCH_SIZE)} for update skip locked
      ))
      returning lat, lng
    )
    select ${COUNT_CHANGE_PUBLICATION} from (select distinct lat, lng from expired) cell`,
);
