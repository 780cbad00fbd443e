import type {MessageParams} from '@nowish/contract';
import {sql} from 'kysely';
import {lockPlanAsUser} from '../../access/planAccess';
import {isMessageVisible} from '../../access/visibility';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {defineStatement} from '../../db/statement';
import {ApiError} from '../../errors';
import type {MessageRow} from '../messages/messageView';

type TargetMessage = Pick<MessageRow, 'senderId' | 'messageType' | 'sequenceNumber'>;

/** Returns no row for a system message, a hidden one or one of another chat. */
export const selectTargetMessage = defineStatement<MessageParams & {userId: string}, TargetMessage>(
  'select_target_message',
  bind => sql`
    select sender_id, message_type, sequence_number
    from (select * from messages where id = ${bind('messageId')} offset 0) messages
    where plan_id = ${bind('planId')} and message_type <> 'system' and ${isMessageVisible(bind('userId'))}`,
);

/** Locks the chat for an attendee's action on one message. Rejects with NOT_FOUND or NOT_ATTENDEE. */
export async function lockMessageAsUser(
  transaction: Transaction,
  params: MessageParams,
  userId: string,
): Promise<{plan: PlanRow; message: TargetMessage}> {
  const {plan, rsvpState} = await lockPlanAsUser(transaction, params.planId, userId);
  if (rsvpState !== 'going') throw new ApiError('NOT_ATTENDEE');
  const [message] = await selectTargetMessage(transaction, {...params, userId});
  if (!message) throw new ApiError('NOT_FOUND');
  return {plan, message};
}
