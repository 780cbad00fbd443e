import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type UpdateObject,
} from 'kysely';
import {v7 as generateUuidV7} from 'uuid';
import {isGroupMember} from '../../access/groupPolicy';
import {isPlanVisible} from '../../access/planPolicy';
import type {Database, Transaction} from '../../db/database';
import {isLiveAt, type PlanRow} from '../../db/planRow';
import {defineStatement} from '../../db/statement';
import type {Tables} from '../../db/tables';
import type {PlansTable} from '../../db/tables/plans';
import {publishEvent} from '../../events/publishEvent';

export const NEXT_CALENDAR_SEQUENCE = sql<number>`calendar_sequence + 1`;

/** True for the latest plan of a weekly series that goes on. */
export const IS_SERIES_END = sql<boolean>`(plans.is_weekly and not plans.has_successor)`;

export type PlanSortKey = Pick<PlanRow, 'id' | 'startAt'>;

interface HostingQuery {
  hostId: string;
  clientId?: string;
  groupId: string | null;
  now: Date;
}

export interface HostingState {
  /** The host's plan with this `clientId`. */
  existingPlanId: string | null;
  livePlanCount: number;
  isGroupMember: boolean;
}

export function findPlan(
  database: Database,
  planId: string,
  condition: Expression<boolean> = sql`true`,
): Promise<Selectable<PlansTable> | undefined> {
  return database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .where(condition)
    .executeTakeFirst();
}

const selectHostingState = defineStatement<HostingQuery, HostingState>(
  'select_hosting_state',
  bind => sql`
    select count(*)::integer as live_plan_count,
      (select id from plans where host_id = ${bind('hostId')} and client_id = ${bind('clientId')})
        as existing_plan_id,
      ${isGroupMember(bind('hostId'), bind('groupId'))} as is_group_member
    from plans where host_id = ${bind('hostId')} and ${isLiveAt(bind('now'))}`,
);

export async function getHostingState(
  database: Database,
  query: HostingQuery,
): Promise<HostingState> {
  const [state] = await selectHostingState(database, query);
  if (!state) throw new Error('select_hosting_state is an aggregate, and returned no row');
  return state;
}

export function insertPlan(
  transaction: Transaction,
  plan: Insertable<PlansTable>,
): Promise<PlanRow> {
  // Time-ordered ids keep the live plans on a few pages of each index, however long the history.
  return transaction
    .insertInto('plans')
    .values({...plan, id: generateUuidV7()})
    .returningAll()
    .executeTakeFirstOrThrow();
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

/** `savePlanChange`, which also sends the plan to the devices that show it. */
export async function publishPlanChange(
  transaction: Transaction,
  planId: string,
  columns: UpdateObject<Tables, 'plans'>,
  now: Date,
): Promise<void> {
  await savePlanChange(transaction, planId, columns, now);
  await publishEvent(transaction, {type: 'plan_changed', planId});
}

/** An array of `planId` and the ids of its successors, for as long as `condition` holds. */
export function buildSuccessorIds(planId: string, condition = sql`true`): RawBuilder<string[]> {
  return sql`array(
    with recursive chain as (
      select id from plans where id = ${planId} and ${condition}
      union all
      select plans.id from chain join plans on plans.previous_plan_id = chain.id where ${condition}
    )
    select id from chain
  )`;
}

export async function findPlanIds(
  database: Database,
  condition: Expression<boolean>,
): Promise<string[]> {
  const plans = await database
    .selectFrom('plans')
    .select('id')
    .where(condition)
    .orderBy('id')
    .execute();
  return plans.map(plan => plan.id);
}

/** Returns `planId` and the later plans of its series. Empty if it is not weekly. */
export function findWeeklyPlanIds(database: Database, planId: string): Promise<string[]> {
  return findPlanIds(database, sql`id = any(${buildSuccessorIds(planId, sql`is_weekly`)})`);
}

export function findSeriesEndIds(database: Database, hostId: string): Promise<string[]> {
  return findPlanIds(database, sql`host_id = ${hostId} and ${IS_SERIES_END}`);
}

export async function movePlanLink(
  transaction: Transaction,
  planId: string,
  successorId: string,
): Promise<void> {
  await transaction
    .updateTable('invitationLinks')
    .set({planId: successorId})
    .where('planId', '=', planId)
    .execute();
}

/** Returns the link's holders who could see the plan, or undefined if it had no link. */
export async function deletePlanLink(
  transaction: Transaction,
  planId: string,
): Promise<string[] | undefined> {
  const {rows} = await sql<{holderIds: string[]}>`
    delete from invitation_links where plan_id = ${planId}
    returning array(
      select user_id from link_holders join plans on plans.id = link_holders.plan_id
      where plans.id = ${planId} and ${isPlanVisible(sql`link_holders.user_id`)}
    ) as holder_ids`.execute(transaction);
  return rows[0]?.holderIds;
}
