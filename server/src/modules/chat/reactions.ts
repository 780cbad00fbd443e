import {getChatReadOnlyReason, type MessageParams, type ReactionEmoji} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {recordMessageChanges} from '../messages/messageChanges';
import {lockMessageAsUser} from './messageAccess';

/** Returns false if the user's reaction was already `emoji`. */
async function saveReaction(
  transaction: Transaction,
  key: {messageId: string; userId: string},
  emoji: ReactionEmoji | null,
): Promise<boolean> {
  const query = emoji
    ? transaction
        .insertInto('messageReactions')
        .values({...key, emoji})
        .onConflict(conflict =>
          conflict
            .columns(['messageId', 'userId'])
            .doUpdateSet({emoji})
            .where('messageReactions.emoji', '<>', emoji),
        )
        .returning('emoji')
    : transaction
        .deleteFrom('messageReactions')
        .where(eb => eb.and(key))
        .returning('emoji');
  return (await query.execute()).length > 0;
}

/** A null `emoji` removes the caller's reaction. */
export function setReaction(
  {database, userId, now}: RequestContext,
  {planId, messageId}: MessageParams,
  emoji: ReactionEmoji | null,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {plan, message} = await lockMessageAsUser(transaction, {planId, messageId}, userId);
    if (getChatReadOnlyReason(plan, now.getTime())) throw new ApiError('CHAT_READ_ONLY');
    if (emoji && message.messageType === 'removed') throw new ApiError('NOT_FOUND');
    if (await saveReaction(transaction, {messageId, userId}, emoji)) {
      await recordMessageChanges(transaction, {
        planId,
        messageIds: [messageId],
        changeType: 'reaction',
      });
    }
  });
}
