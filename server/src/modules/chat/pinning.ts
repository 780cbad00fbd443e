import {getChatReadOnlyReason, type PlanDetail} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {ApiError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {assertPlanHost, runPlanAction} from '../plans/planAction';
import {savePlanChange} from '../plans/queries';
import {selectTargetMessage} from './messageAccess';

/** The caller holds the plan lock. */
export async function savePinnedMessage(
  transaction: Transaction,
  planId: string,
  pinnedMessageId: string | null,
  now: Date,
): Promise<void> {
  await savePlanChange(transaction, planId, {pinnedMessageId}, now);
  await publishEvent(transaction, {type: 'plan_changed', planId});
}

/** A null `messageId` unpins, which a read-only chat allows too. */
export function pinMessage(
  context: RequestContext,
  planId: string,
  messageId: string | null,
): Promise<PlanDetail> {
  const {userId, now} = context;
  return runPlanAction(context, planId, async (transaction, {plan}) => {
    assertPlanHost(plan, userId);
    if (plan.pinnedMessageId === messageId) return;
    if (messageId === null) return savePinnedMessage(transaction, planId, null, now);
    if (getChatReadOnlyReason(plan, now.getTime())) throw new ApiError('CHAT_READ_ONLY');
    const [message] = await selectTargetMessage(transaction, {planId, messageId, userId});
    if (message?.messageType !== 'user') throw new ApiError('NOT_FOUND');
    await savePinnedMessage(transaction, planId, messageId, now);
  });
}
