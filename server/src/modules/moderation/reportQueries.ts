import type {ModerationLogEntry, UserName} from '@nowish/contract';
import {sql, type Insertable, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';

export type ReportRow = Selectable<Tables['reports']>;
export type QueuedReportRow = ReportRow & {reporter: UserName | null; targetUser: UserName | null};
type LogRow = Omit<ModerationLogEntry, 'createdAt'> & {createdAt: Date; sequenceNumber: number};

/** Null for a deleted account. */
function buildUserName(idColumnName: string): RawBuilder<UserName | null> {
  return sql`(
    select json_build_object('id', id, 'displayName', display_name) from users
    where id = ${sql.ref(idColumnName)} and display_name is not null
  )`;
}

/** A report names its reporter, so a moderator has no access to reports about themselves. */
function isInQueue(moderatorId: string): RawBuilder<boolean> {
  return sql`(resolved_at is null and target_user_id is distinct from ${moderatorId})`;
}

/**
 * If the reporter has an unresolved report with this target and reason, adds the new snapshot
 * entries to that report and returns its id.
 */
export async function insertReport(
  transaction: Transaction,
  report: Insertable<Tables['reports']>,
): Promise<string> {
  const {id} = await transaction
    .insertInto('reports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .expression(sql`target_id, reporter_id, md5(reason)`)
        .where('resolvedAt', 'is', null)
        .doUpdateSet({
          snapshot: sql`reports.snapshot || to_jsonb(array(
            select entry from jsonb_array_elements(excluded.snapshot) entry
            where not reports.snapshot @> jsonb_build_array(entry)
          ))`,
          mediaIds: sql`array(select distinct unnest(reports.media_ids || excluded.media_ids))`,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findQueuedReports(
  database: Database,
  moderatorId: string,
  after: [createdAt: Date, id: string] | undefined,
  limit: number,
): Promise<QueuedReportRow[]> {
  return database
    .selectFrom('reports')
    .selectAll()
    .select([
      buildUserName('reporterId').as('reporter'),
      buildUserName('targetUserId').as('targetUser'),
    ])
    .where(isInQueue(moderatorId))
    .where(after ? sql<boolean>`(created_at, id) > (${sql.join(after)})` : sql.lit(true))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function findQueuedReport(
  database: Database,
  moderatorId: string,
  reportId: string,
): Promise<ReportRow | undefined> {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where(isInQueue(moderatorId))
    .executeTakeFirst();
}

/** Returns false if no unresolved report matches `filter`. */
export async function setReportsResolved(
  transaction: Transaction,
  filter: Partial<Pick<ReportRow, 'id' | 'targetId'>>,
  now: Date,
): Promise<boolean> {
  const result = await transaction
    .updateTable('reports')
    .set({resolvedAt: now})
    .where(eb => eb.and(filter))
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

export async function insertLogEntry(
  transaction: Transaction,
  entry: Insertable<Tables['moderationLog']>,
): Promise<void> {
  await transaction.insertInto('moderationLog').values(entry).execute();
}

export function findLogEntries(
  database: Database,
  beforeSequenceNumber: number | undefined,
  limit: number,
): Promise<LogRow[]> {
  let query = database
    .selectFrom('moderationLog')
    .select(['id', 'sequenceNumber', 'action', 'targetType', 'createdAt'])
    .select([
      buildUserName('moderatorId').as('moderator'),
      buildUserName('targetUserId').as('targetUser'),
    ]);
  if (beforeSequenceNumber !== undefined)
    query = query.where('sequenceNumber', '<', beforeSequenceNumber);
  return query.orderBy('sequenceNumber', 'desc').limit(limit).execute();
}
