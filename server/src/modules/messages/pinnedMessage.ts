import type {Message} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {isGoing, isMessageVisible, type UserIdOperand} from '../../access/visibility';
import type {Config} from '../../config';
import {buildMessageColumns, serializeMessage, type MessageRow} from './messageView';

export type PinnedMessageRow = MessageRow | null;

/** The pinned message of the `plans` row. Null unless the viewer is going and no block hides it. */
export function buildPinnedMessage(viewerId: UserIdOperand): RawBuilder<PinnedMessageRow> {
  return sql`case when plans.pinned_message_id is not null and ${isGoing(viewerId)} then (
    select to_json(pinned) from (
      select ${buildMessageColumns(viewerId)} from messages
      where messages.id = plans.pinned_message_id and ${isMessageVisible(viewerId)}
    ) pinned
  ) end`;
}

export function serializePinnedMessage(
  config: Config,
  row: PinnedMessageRow,
  viewerId: string,
): Message | null {
  return row && serializeMessage(config, row, viewerId);
}
