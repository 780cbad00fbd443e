import {REACTION_EMOJIS, type ReactionEmoji} from '@nowish/contract';
import type {StoredMessage} from '../../types/StoredMessage';

/** The user's own change to a message: a reaction, null for its removal, or a deletion. */
export type MessageChange = ReactionEmoji | null | 'deleted';

export function getOwnEmoji({reactions}: StoredMessage): ReactionEmoji | undefined {
  return reactions.find(reaction => reaction.isOwn)?.emoji;
}

export function isChangeApplied(message: StoredMessage, change: MessageChange): boolean {
  return change === 'deleted'
    ? message.messageType === 'removed'
    : (getOwnEmoji(message) ?? null) === change;
}

export function applyChange(message: StoredMessage, change: MessageChange): StoredMessage {
  if (message.messageType !== 'user') return message;
  if (change === 'deleted') {
    const content = {text: null, photoUrl: null, photoSize: null, replyTo: null, reactions: []};
    return {...message, ...content, messageType: 'removed'};
  }
  const reactions = REACTION_EMOJIS.flatMap(emoji => {
    const {count = 0, isOwn = false} =
      message.reactions.find(reaction => reaction.emoji === emoji) ?? {};
    const newCount = count - Number(isOwn) + Number(emoji === change);
    return newCount > 0 ? {emoji, count: newCount, isOwn: emoji === change} : [];
  });
  return {...message, reactions};
}

/** Empties `message` or its quote if `isRemoved` holds for its id. The server resends no reply for this. */
export function clearRemovedContent(
  message: StoredMessage,
  isRemoved: (messageId: string) => boolean,
): StoredMessage {
  const {id, replyTo} = message;
  if (isRemoved(id)) return applyChange(message, 'deleted');
  if (!replyTo?.sequenceNumber || !isRemoved(replyTo.id)) return message;
  return {
    ...message,
    replyTo: {id: replyTo.id, sequenceNumber: null, sender: null, text: null, hasPhoto: false},
  };
}
