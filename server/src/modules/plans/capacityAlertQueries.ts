import {sql} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import {isPlanVisible} from '../../access/visibility';

export async function insertCapacityAlert(
  transaction: Transaction,
  alert: Tables['capacityAlerts'],
): Promise<void> {
  await transaction
    .insertInto('capacityAlerts')
    .values(alert)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Without `planId`, deletes all of the user's alerts. */
export async function deleteCapacityAlerts(
  database: Database,
  userId: string,
  planId?: string,
): Promise<void> {
  const query = database.deleteFrom('capacityAlerts').where('userId', '=', userId);
  await (planId ? query.where('planId', '=', planId) : query).execute();
}

/** Omits the subscribers from whom a block now hides the plan. */
export async function findCapacityAlertUserIds(
  database: Database,
  planId: string,
): Promise<string[]> {
  const alerts = await database
    .selectFrom('capacityAlerts')
    .innerJoin('plans', 'plans.id', 'planId')
    .select('userId')
    .where('planId', '=', planId)
    .where(isPlanVisible(sql.ref('capacityAlerts.userId')))
    .execute();
  return alerts.map(alert => alert.userId);
}
