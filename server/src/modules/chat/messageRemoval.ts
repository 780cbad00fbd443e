import {DAY_MS, LIMITS, type MessageParams} from '@nowish/contract';
import {sql} from 'kysely';
import {lockPlan} from '../../access/planAccess';
import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {PlanRow} from '../../db/planRow';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {eraseMediaIfUnreferenced} from '../media/erasure';
import {recordMessageChanges} from '../messages/messageChanges';
import {revertChatNotifications} from '../notifications/chatNotifications';
import {recheckNotifications} from '../notifications/recheckNotifications';
import {publishPlanChange} from '../plans/queries';
import {lockMessageAsUser} from './messageAccess';

/** Clears those of `candidateIds` that are user messages of `plan`, which the caller has locked. */
async function clearMessages(
  transaction: Transaction,
  plan: PlanRow,
  candidateIds: readonly string[],
  now: Date,
): Promise<void> {
  const rows = await transaction
    .updateTable('messages')
    .set({messageType: 'removed', text: null, photoMediaId: null, replyToMessageId: null})
    .where(sql<boolean>`id = any(${candidateIds})`)
    .where('planId', '=', plan.id)
    .where('messageType', '=', 'user')
    .returning(['id', 'sequenceNumber'])
    .execute();
  if (rows.length === 0) return;
  const messageIds = rows.map(row => row.id);
  await transaction
    .deleteFrom('messageReactions')
    .where(sql<boolean>`message_id = any(${messageIds})`)
    .execute();
  await recordMessageChanges(transaction, {planId: plan.id, messageIds, changeType: 'removal'});
  if (rows.some(row => row.id === plan.pinnedMessageId))
    await publishPlanChange(transaction, plan.id, {pinnedMessageId: null}, now);
  const sequenceNumbers = rows.map(row => row.sequenceNumber);
  await revertChatNotifications(transaction, {planId: plan.id, sequenceNumbers});
  await recheckNotifications(transaction, {planId: plan.id});
}

/** A moderator's removal. It locks the messages' plans, and retains no content. */
export async function removeMessages(
  transaction: Transaction,
  messageIds: readonly string[],
  now: Date,
): Promise<void> {
  const rows = await transaction
    .selectFrom('messages')
    .select('planId')
    .distinct()
    .where(sql<boolean>`id = any(${messageIds})`)
    .orderBy('planId')
    .execute();
  for (const {planId} of rows) {
    await clearMessages(transaction, await lockPlan(transaction, planId), messageIds, now);
  }
}

/** The sender's or the host's deletion. It retains the content for reports and the sender's export. */
export function deleteMessage(
  {database, userId, now}: RequestContext,
  params: MessageParams,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan, message} = await lockMessageAsUser(transaction, params, userId);
    if (message.senderId !== userId && plan.hostId !== userId) throw new ApiError('NOT_HOST');
    if (message.messageType === 'removed') return;
    await sql`
      insert into deleted_messages (message_id, text, photo_media_id, deleted_at)
      select id, text, photo_media_id, ${now} from messages where id = ${params.messageId}`.execute(
      transaction,
    );
    await clearMessages(transaction, plan, [params.messageId], now);
  });
}

export async function eraseDeletedMessages({
  database,
  mediaStore,
  now,
}: OperationContext): Promise<void> {
  const deletedBefore = new Date(now.getTime() - LIMITS.deletedMessageRetentionDays * DAY_MS);
  await runTransaction(database, async transaction => {
    const rows = await transaction
      .deleteFrom('deletedMessages')
      .where('deletedAt', '<=', deletedBefore)
      .returning('photoMediaId')
      .execute();
    await eraseMediaIfUnreferenced(
      transaction,
      mediaStore,
      rows.flatMap(row => row.photoMediaId ?? []),
    );
  });
}
