import {sql, type Expression, type RawBuilder, type Selectable} from 'kysely';
import type {PlansTable} from './tables/plans';

const PLAN_COLUMN_NAMES = [
  'id',
  'hostId',
  'pitch',
  'details',
  'category',
  'audience',
  'placeName',
  'lat',
  'lng',
  'geohash',
  'isApproximate',
  'searchLat',
  'searchLng',
  'startAt',
  'durationMin',
  'timeZone',
  'capacity',
  'goingCount',
  'minimumCount',
  'maxGuestCount',
  'isWeekly',
  'hasSuccessor',
  'wasJoined',
  'previousPlanId',
  'groupId',
  'pinnedMessageId',
  'coverMediaId',
  'cancelledAt',
] as const;

export type PlanRow = Pick<Selectable<PlansTable>, (typeof PLAN_COLUMN_NAMES)[number]>;

/** The select list of a `PlanRow`. With `*`, adding a column would break prepared statements. */
export const PLAN_COLUMNS = sql.join(PLAN_COLUMN_NAMES.map(name => sql.ref(`plans.${name}`)));

export const HAS_REMAINING_CAPACITY = sql<boolean>`((plans.going_count < plans.capacity) is not false)`;

/** True when the `plans` row is open, full or started. It can use the partial indexes. */
export function isLiveAt(now: Date | Expression<Date>): RawBuilder<boolean> {
  return sql`(plans.is_live and plans.end_at > ${now})`;
}
