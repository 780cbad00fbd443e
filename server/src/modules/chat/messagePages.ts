import {sql, type RawBuilder} from 'kysely';
import {isMessageVisible} from '../../access/visibility';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
import {buildMessageColumns, type MessageRow} from '../messages/messageView';

interface PageParameters {
  planId: string;
  viewerId: string;
  /** Exclusive: a sequence number, or a change number for `selectChangePage`. */
  cursor: number;
  maxSequenceNumber: number;
  limit: number;
}

/** Defines a query for up to `limit + 1` visible messages. `buildClauses` continues its WHERE. */
function definePageStatement(
  name: string,
  buildClauses: (bind: ParameterBinder<PageParameters>) => RawBuilder<unknown>,
): Statement<PageParameters, MessageRow> {
  return defineStatement(
    name,
    bind => sql`
      select ${buildMessageColumns(bind('viewerId'))} from messages
      where plan_id = ${bind('planId')} and sequence_number <= ${bind('maxSequenceNumber')}
        and ${isMessageVisible(bind('viewerId'))} and ${buildClauses(bind)}
      limit (select ${bind('limit')}::integer + 1)`,
  );
}

export const selectNewestPage = definePageStatement(
  'select_newest_messages',
  bind => sql`sequence_number > ${bind('cursor')} order by sequence_number desc`,
);

export const selectOldestPage = definePageStatement(
  'select_oldest_messages',
  bind => sql`sequence_number > ${bind('cursor')} order by sequence_number`,
);

export const selectChangePage = definePageStatement(
  'select_message_changes',
  bind => sql`change_number > 0 and change_number > ${bind('cursor')} order by change_number`,
);
