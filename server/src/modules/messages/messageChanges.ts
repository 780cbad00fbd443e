import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';

type MessageChangeType = 'removal' | 'reaction' | 'overwrite';

/**
 * Gives each of `messageIds`, which must be distinct, the chat's next change number, and publishes
 * the range. The plan row stays locked until the commit, so change numbers are in commit order.
 */
export const recordMessageChanges: (
  transaction: Transaction,
  changes: {planId: string; messageIds: readonly string[]; changeType: MessageChangeType},
) => Promise<unknown> = defineStatement('record_message_changes', bind => {
  const messageIds = sql`${bind('messageIds')}::uuid[]`;
  const changeType = sql`${bind('changeType')}::text`;
  const nextValue = sql`last_change_number + cardinality(${messageIds})`;
  return sql`
    with counter as (
      update plans set last_change_number = ${nextValue},
        last_removal_change_number =
          case when ${changeType} = 'removal' then ${nextValue} else last_removal_change_number end
      where id = ${bind('planId')}
      returning id, last_change_number, last_change_number - cardinality(${messageIds}) as previous_value
    ), changed as (
      update messages set change_number = previous_value + array_position(${messageIds}, messages.id)
      from counter where messages.id = any(${messageIds})
    )
    select ${buildPublication(sql<ServerEvent>`json_build_object(
      'type', 'messages_changed', 'planId', id, 'isReaction', ${changeType} = 'reaction',
      'firstChangeNumber', previous_value + 1, 'lastChangeNumber', last_change_number
    )`)}
    from counter`;
});
