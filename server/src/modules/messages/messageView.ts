import type {Message} from '@nowish/contract';
import {sql, type Selectable} from 'kysely';
import type {Config} from '../../config';
import type {MessagesTable} from '../../db/tables/chat';
import {isUserActive} from '../../access/visibility';
import {getViewerMediaUrl} from '../media/urls';
import {serializeUserSummary, type UserSummaryRow} from '../users/userSummary';

export interface MessageRow extends Selectable<MessagesTable> {
  /** Null for a system message, and once the sender is deleted or suspended. */
  sender: UserSummaryRow | null;
  photoSize: Message['photoSize'];
}

/** The select list of a `MessageRow`, for a query over `messages`. */
export const MESSAGE_COLUMNS = sql`
  messages.id, messages.plan_id, messages.sequence_number, messages.message_type,
  messages.system_event, messages.sender_id, messages.client_id, messages.text,
  messages.photo_media_id, messages.sent_at,
  (
    select json_build_object(
      'id', users.id, 'displayName', users.display_name, 'photoMediaId', users.photo_media_id
    )
    from users where users.id = messages.sender_id and ${isUserActive()}
  ) as sender,
  (
    select json_build_object('width', media.width, 'height', media.height)
    from media where media.id = messages.photo_media_id
  ) as photo_size`;

/** Only `photoUrl` depends on `viewerId`. */
export function serializeMessage(config: Config, row: MessageRow, viewerId: string): Message {
  return {
    id: row.id,
    planId: row.planId,
    sequenceNumber: row.sequenceNumber,
    messageType: row.messageType,
    systemEvent: row.systemEvent,
    senderId: row.sender?.id ?? null,
    sender: row.sender && serializeUserSummary(config, row.sender),
    text: row.text,
    photoUrl: row.photoMediaId && getViewerMediaUrl(config, row.photoMediaId, viewerId),
    photoSize: row.photoSize,
    sentAt: row.sentAt.toISOString(),
    clientId: row.clientId,
  };
}
