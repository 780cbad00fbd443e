import type {OwnPlansQuery} from '@nowish/contract';
import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type UpdateObject,
} from 'kysely';
import {v7 as generateUuidV7} from 'uuid';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {PlansTable} from '../../db/tables/plans';
import {isPlanVisible} from '../../db/visibility';
import {getViewer, selectPlanView, type PlanViewRow, type ViewerContext} from './planView';

export const NEXT_CALENDAR_SEQUENCE = sql<number>`calendar_sequence + 1`;

/** True when the `plans` row is open, full or started. It can use the partial indexes. */
export function isLiveAt(now: Date | Expression<Date>): RawBuilder<boolean> {
  return sql`(plans.is_live and plans.end_at > ${now})`;
}

export function findVisiblePlan(
  database: Database,
  planId: string,
  viewerId: string,
): Promise<Selectable<PlansTable> | undefined> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .where(isPlanVisible(viewerId))
    .executeTakeFirst();
}

export async function findPlanIdByClientId(
  database: Database,
  hostId: string,
  clientId: string,
): Promise<string | undefined> {
  const plan = await database
    .selectFrom('plans')
    .select('id')
    .where('hostId', '=', hostId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  return plan?.id;
}

export async function countLiveHostedPlans(
  database: Database,
  hostId: string,
  now: Date,
): Promise<number> {
  const plans = await database
    .selectFrom('plans')
    .select('id')
    .where('hostId', '=', hostId)
    .where(isLiveAt(now))
    .execute();
  return plans.length;
}

export async function insertPlan(
  transaction: Transaction,
  plan: Insertable<PlansTable>,
): Promise<string> {
  // Time-ordered ids keep the live plans on a few pages of each index, however long the history.
  const id = generateUuidV7();
  await transaction
    .insertInto('plans')
    .values({...plan, id})
    .execute();
  return id;
}

/** Updates `columns`, and increments the version by which clients order their copies. */
export async function savePlanChange(
  transaction: Transaction,
  planId: string,
  columns: UpdateObject<Tables, 'plans'>,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('plans')
    .set(eb => ({...columns, version: eb('version', '+', 1), updatedAt: now}))
    .where('id', '=', planId)
    .execute();
}

export async function findOwnPlans(
  database: Database,
  context: ViewerContext,
  {role, period, limit}: OwnPlansQuery,
  cursor: [startAt: Date, id: string] | undefined,
): Promise<PlanViewRow[]> {
  const {userId, now} = context;
  const isUpcoming = period === 'upcoming';
  const conditions = [isPlanVisible(userId)];
  if (role)
    conditions.push(sql`(plans.host_id is not distinct from ${userId}) = ${role === 'hosting'}`);
  if (period) conditions.push(sql`${isLiveAt(now)} = ${isUpcoming}`);
  if (cursor) {
    conditions.push(
      sql`(plans.start_at, plans.id) ${isUpcoming ? sql`>` : sql`<`} (${sql.join(cursor)})`,
    );
  }
  const direction = isUpcoming ? sql`asc` : sql`desc`;
  const {rows} = await sql<PlanViewRow>`
    select ${selectPlanView(getViewer(context))} from plans
    where plans.id in (select plan_id from rsvps where user_id = ${userId} and state = 'going')
      and ${sql.join(conditions, sql` and `)}
    order by plans.start_at ${direction}, plans.id ${direction}
    limit ${limit + 1}`.execute(database);
  return rows;
}
