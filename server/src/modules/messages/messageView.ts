import {
  REACTION_EMOJIS,
  type Message,
  type Quote,
  type Reaction,
  type ReactionEmoji,
} from '@nowish/contract';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import {buildBlockedUserIds, isUserActive, type UserIdOperand} from '../../access/visibility';
import type {Config} from '../../config';
import type {MessagesTable} from '../../db/tables/chat';
import {getViewerMediaUrl} from '../media/urls';
import {serializeUserSummary, type UserSummaryRow} from '../users/userSummary';

interface QuoteRow extends Pick<Quote, 'sequenceNumber' | 'text' | 'hasPhoto'> {
  sender: UserSummaryRow | null;
  /** The users from whom a block hides the quoted message. */
  blockedUserIds: string[];
}

export interface MessageRow extends Omit<Selectable<MessagesTable>, 'sentAt'> {
  /** A string when the row was selected as JSON. */
  sentAt: Date | string;
  /** Null once the user is deleted or suspended. */
  sender: UserSummaryRow | null;
  photoSize: Message['photoSize'];
  /** Null once the quoted message is removed or erased. */
  quote: QuoteRow | null;
  reactions: Partial<Record<ReactionEmoji, {count: number; userIds: string[] | null}>> | null;
}

/** True unless the `messages` row is a join or a leave. It matches `messages_conversation_index`. */
export const IS_CONVERSATION_MESSAGE = sql<boolean>`(
  not (messages.message_type = 'system' and messages.sender_id is not null)
)`;

function buildSender(messageAlias: string): RawBuilder<UserSummaryRow | null> {
  return sql`(
    select json_build_object(
      'id', users.id, 'displayName', users.display_name, 'photoMediaId', users.photo_media_id
    )
    from users where users.id = ${sql.table(messageAlias)}.sender_id and ${isUserActive()}
  )`;
}

/**
 * The select list of a `MessageRow`, for a query over `messages`. With `viewerId`, the row can be
 * serialised only for that viewer, and its size does not grow with the number of reactions.
 */
export function buildMessageColumns(viewerId?: UserIdOperand): RawBuilder<unknown> {
  return sql`
    messages.id, messages.plan_id as "planId", messages.sequence_number as "sequenceNumber",
    messages.change_number as "changeNumber", messages.message_type as "messageType",
    messages.system_event as "systemEvent", messages.sender_id as "senderId",
    messages.client_id as "clientId", messages.text, messages.photo_media_id as "photoMediaId",
    messages.reply_to_message_id as "replyToMessageId", messages.sent_at as "sentAt",
    ${buildSender('messages')} as sender,
    (
      select json_build_object('width', media.width, 'height', media.height)
      from media where media.id = messages.photo_media_id
    ) as "photoSize",
    (
      select json_build_object(
        'sequenceNumber', quoted.sequence_number, 'text', quoted.text,
        'hasPhoto', quoted.photo_media_id is not null, 'sender', ${buildSender('quoted')},
        'blockedUserIds', ${buildBlockedUserIds(sql.ref('quoted.senderId'))}
      )
      from messages quoted
      where quoted.id = messages.reply_to_message_id and quoted.message_type = 'user'
    ) as quote,
    case when messages.change_number > 0 then (
      select json_object_agg(emoji, reaction) from (
        select emoji, count(*),
          json_agg(user_id) ${viewerId ? sql`filter (where user_id = ${viewerId})` : sql``} as "userIds"
        from message_reactions where message_id = messages.id group by emoji
      ) reaction
    ) end as reactions`;
}

function getVisibleQuote({quote}: MessageRow, viewerId: string): QuoteRow | null {
  return quote?.blockedUserIds.includes(viewerId) ? null : quote;
}

function getOwnEmoji({reactions}: MessageRow, viewerId: string): ReactionEmoji | undefined {
  return REACTION_EMOJIS.find(emoji => reactions?.[emoji]?.userIds?.includes(viewerId));
}

function serializeQuote(config: Config, id: string, quote: QuoteRow | null): Quote {
  if (!quote) return {id, sequenceNumber: null, sender: null, text: null, hasPhoto: false};
  const {sequenceNumber, sender, text, hasPhoto} = quote;
  return {
    id,
    sequenceNumber,
    sender: sender && serializeUserSummary(config, sender),
    text,
    hasPhoto,
  };
}

function serializeReactions(row: MessageRow, viewerId: string): Reaction[] {
  const ownEmoji = getOwnEmoji(row, viewerId);
  return REACTION_EMOJIS.flatMap(emoji => {
    const count = row.reactions?.[emoji]?.count;
    return count ? {emoji, count, isOwn: emoji === ownEmoji} : [];
  });
}

/** Viewers with the same key get the same result from `serializeMessage`. */
export function getMessageVariantKey(row: MessageRow, viewerId: string): string {
  if (row.photoMediaId) return viewerId;
  return `${getVisibleQuote(row, viewerId) === null}:${getOwnEmoji(row, viewerId)}`;
}

export function serializeMessage(config: Config, row: MessageRow, viewerId: string): Message {
  const {systemEvent, replyToMessageId} = row;
  const user = row.sender && serializeUserSummary(config, row.sender);
  const sender = systemEvent ? null : user;
  return {
    id: row.id,
    planId: row.planId,
    sequenceNumber: row.sequenceNumber,
    changeNumber: row.changeNumber,
    messageType: row.messageType,
    systemEvent:
      !systemEvent || 'params' in systemEvent ? systemEvent : {...systemEvent, params: {user}},
    senderId: sender?.id ?? null,
    sender,
    text: row.text,
    photoUrl: row.photoMediaId && getViewerMediaUrl(config, row.photoMediaId, viewerId),
    photoSize: row.photoSize,
    replyTo: replyToMessageId
      ? serializeQuote(config, replyToMessageId, getVisibleQuote(row, viewerId))
      : null,
    reactions: serializeReactions(row, viewerId),
    sentAt: new Date(row.sentAt).toISOString(),
    clientId: row.clientId,
  };
}
