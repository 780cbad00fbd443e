import {sql, type Selectable} from 'kysely';
import type {PlansTable} from '../../db/tables/plans';

const PLAN_COLUMN_NAMES = [
  'id',
  'hostId',
  'pitch',
  'category',
  'placeName',
  'lat',
  'lng',
  'geohash',
  'isApproximate',
  'startAt',
  'durationMin',
  'timeZone',
  'capacity',
  'goingCount',
  'coverMediaId',
  'cancelledAt',
] as const;

export type PlanRow = Pick<Selectable<PlansTable>, (typeof PLAN_COLUMN_NAMES)[number]>;

/** The select list of a `PlanRow`. With `*`, adding a column would break prepared statements. */
export const PLAN_COLUMNS = sql.join(PLAN_COLUMN_NAMES.map(name => sql.ref(`plans.${name}`)));
