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

export type PlanJson = Omit<PlanRow, 'startAt' | 'cancelledAt'> & {
  startAt: string;
  cancelledAt: string | null;
};

/** A `PlanRow` as one column. The driver's cost for a single row grows with the number of columns. */
export const PLAN_JSON = sql<PlanJson>`(select to_json(plan) from (select ${sql.join(
  PLAN_COLUMN_NAMES.map(name => sql`${sql.ref(`plans.${name}`)} as ${sql.raw(`"${name}"`)}`),
)}) plan)`;

export function parsePlanJson(plan: PlanJson): PlanRow {
  const cancelledAt = plan.cancelledAt === null ? null : new Date(plan.cancelledAt);
  return {...plan, startAt: new Date(plan.startAt), cancelledAt};
}

export const HAS_REMAINING_CAPACITY = sql<boolean>`((plans.going_count < plans.capacity) is not false)`;

/** True when the `plans` row is open, full or started. It can use the partial indexes. */
export function isLiveAt(now: Date | Expression<Date>): RawBuilder<boolean> {
  return sql`(plans.is_live and plans.end_at > ${now})`;
}
