import {sql, type Updateable} from 'kysely';
import type {Transaction} from '../../db/database';
import type {PlansTable} from '../../db/tables/plans';
import {publishEvent} from '../../events/publishEvent';
import {invalidateChatHistories} from '../messages/historyVersion';
import {savePlanChange} from '../plans/queries';

/** Clears all that the host wrote or uploaded for a plan, and sets any further `columns`. */
export async function clearPlanContent(
  transaction: Transaction,
  planId: string,
  now: Date,
  columns: Updateable<PlansTable> = {},
): Promise<void> {
  await savePlanChange(
    transaction,
    planId,
    {pitch: '', details: null, placeName: '', coverMediaId: null, ...columns},
    now,
  );
  // These system messages quote the plan's place names.
  const {numUpdatedRows} = await transaction
    .updateTable('messages')
    .set({systemEvent: {type: 'details_changed', params: {}}})
    .where('planId', '=', planId)
    .where(sql`system_event ->> 'type'`, '=', 'place_changed')
    .executeTakeFirst();
  if (numUpdatedRows > 0n) await invalidateChatHistories(transaction, [planId]);
  await publishEvent(transaction, {type: 'plan_changed', planId});
}
