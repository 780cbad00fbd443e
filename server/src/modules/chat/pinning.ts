import {getChatReadOnlyReason, type PlanDetail} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {ApiError} from '../../errors';
import {createNotifications} from '../notifications/createNotifications';
import {findAttendeeIds} from '../plans/attendanceQueries';
import {assertPlanHost, runPlanAction} from '../plans/planAction';
import {publishPlanChange} from '../plans/queries';
import {selectTargetMessage} from './messageAccess';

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
    if (messageId === null)
      return publishPlanChange(transaction, planId, {pinnedMessageId: null}, now);
    if (getChatReadOnlyReason(plan, now.getTime())) throw new ApiError('CHAT_READ_ONLY');
    const [message] = await selectTargetMessage(transaction, {planId, messageId, userId});
    if (message?.messageType !== 'user') throw new ApiError('NOT_FOUND');
    await publishPlanChange(transaction, planId, {pinnedMessageId: messageId}, now);
    await createNotifications(transaction, {
      type: 'message_pinned',
      planId,
      actorId: message.senderId ?? undefined,
      messageSequenceNumber: message.sequenceNumber,
      recipientIds: (await findAttendeeIds(transaction, planId)).filter(id => id !== userId),
      now,
    });
  });
}
