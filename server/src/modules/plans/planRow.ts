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
  'version',
  'cancelledAt',
  'createdAt',
  'updatedAt',
] as const;

export type PlanRow = Pick<Selectable<PlansTable>, (typeof PLAN_COLUMN_NAMES)[number]>;

/** The select list of a `PlanRow`. With `*`, adding a column would break prepared statements. */
export const PLAN_COLUMNS = sql.join(PLAN_COLUMN_NAMES.map(name => sql.ref(`plans.${name}`)));

/** A `PlanRow` with ISO 8601 timestamps. It is the same as a result row and inside a JSON value. */
export type PlanJsonRow = {
  [Name in keyof PlanRow]: Name extends `${string}At`
    ? Exclude<PlanRow[Name], Date> | string
    : PlanRow[Name];
};

export const PLAN_JSON_COLUMNS = sql.join(
  PLAN_COLUMN_NAMES.map(name => {
    const column = sql.ref(`plans.${name}`);
    const value = name.endsWith('At')
      ? sql`to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : column;
    return sql`${value} as "${sql.raw(name)}"`;
  }),
);
