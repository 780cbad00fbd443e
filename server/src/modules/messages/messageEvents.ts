import {sql, type Expression, type RawBuilder} from 'kysely';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';

/** Publishes `messages_created` for an inclusive range of the plan in the `plan_id` column. */
export function buildCreationEvent(
  first: Expression<number>,
  last: Expression<number>,
  isAttendance: Expression<boolean>,
): RawBuilder<unknown> {
  return buildPublication(sql<ServerEvent>`json_build_object(
    'type', 'messages_created', 'planId', plan_id, 'isAttendance', ${isAttendance},
    'firstSequenceNumber', ${first}, 'lastSequenceNumber', ${last}
  )`);
}
