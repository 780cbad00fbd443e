import type {ModerationLogEntry, Page, PageQuery} from '@nowish/contract';
import {sql, type Insertable} from 'kysely';
import {z} from 'zod';
import {isReportVisible} from '../../access/reportAccess';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import {createPage, decodeCursor} from '../../http/pagination';
import {buildUserName, LISTED_REPORT_REASON} from './reportQueries';

type NewLogEntry = Insertable<Tables['moderationLog']>;

export async function insertLogEntry(transaction: Transaction, entry: NewLogEntry): Promise<void> {
  await transaction.insertInto('moderationLog').values(entry).execute();
}

export async function hasLogEntry(
  transaction: Transaction,
  filter: Pick<NewLogEntry, 'reportId' | 'moderatorId' | 'action'>,
): Promise<boolean> {
  const entry = await transaction
    .selectFrom('moderationLog')
    .select('id')
    .where(eb => eb.and(filter))
    .executeTakeFirst();
  return entry !== undefined;
}

/** The log stores no user's text. It quotes the report, so that an erasure applies to both. */
export async function listModerationLog(
  {database, userId}: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<ModerationLogEntry>> {
  const cursorNumber = decodeCursor(cursor, z.int32());
  let query = database
    .selectFrom('moderationLog')
    .select(['id', 'sequenceNumber', 'action', 'targetType', 'removedCounts', 'createdAt'])
    .select([
      buildUserName('moderatorId').as('moderator'),
      buildUserName('targetUserId').as('targetUser'),
      sql<ModerationLogEntry['report']>`(
        select json_build_object('id', id, 'reason', ${LISTED_REPORT_REASON}, 'excerpt', (
          select text from report_evidence
          where report_id = reports.id and reports.target_type <> 'user'
          order by id limit 1
        ))
        from reports where id = moderation_log.report_id and ${isReportVisible(userId)}
      )`.as('report'),
    ]);
  if (cursorNumber !== undefined) query = query.where('sequenceNumber', '<', cursorNumber);
  return createPage(
    await query
      .orderBy('sequenceNumber', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    row => row.sequenceNumber,
    ({sequenceNumber, createdAt, ...entry}) => ({...entry, createdAt: createdAt.toISOString()}),
  );
}
