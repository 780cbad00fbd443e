import {sql, type Updateable} from 'kysely';
import type {Transaction} from '../../db/database';
import type {PlansTable} from '../../db/tables/plans';
import {publishEvent} from '../../events/publishEvent';
import {invalidateChatHistories} from '../messages/historyVersion';
import {buildSuccessorIds, findPlanIds, savePlanChange} from '../plans/queries';

/** Returns `planIds` and the ids of their successors with the same content, as a weekly series has. */
export function findPlanCopyIds(transaction: Transaction, planIds: string[]): Promise<string[]> {
  const idArrays = planIds.map(planId =>
    buildSuccessorIds(
      planId,
      sql`exists (
        select from plans original
        where original.id = ${planId} and (pitch, details, place_name, cover_media_id)
          is not distinct from (plans.pitch, plans.details, plans.place_name, plans.cover_media_id)
      )`,
    ),
  );
  return findPlanIds(transaction, sql`id = any(${sql.join(idArrays, sql` || `)})`);
}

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
