import type {EvidenceCounts, UserName} from '@nowish/contract';
import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import {isReportVisible} from '../../access/reportAccess';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';

export interface ReportRow extends Selectable<Tables['reports']> {
  reason: string;
  reporter: UserName | null;
  targetUser: UserName | null;
  isTargetUserSuspended: boolean;
  evidenceEntryCount: number;
  evidenceCounts: EvidenceCounts;
}

// No single reason has more code points, so only a report with many reasons is truncated.
const MAX_LISTED_REASON_LENGTH = 12_000;

const REPORT_REASON = sql<string>`array_to_string(reports.reasons, repeat(chr(10), 2))`;
export const LISTED_REPORT_REASON = sql<string>`left(${REPORT_REASON}, ${sql.lit(MAX_LISTED_REASON_LENGTH)})`;

/** Null for a deleted account. */
export function buildUserName(idColumnName: string): RawBuilder<UserName | null> {
  return sql`(
    select json_build_object('id', id, 'displayName', display_name) from users
    where id = ${sql.ref(idColumnName)} and display_name is not null
  )`;
}

function buildVisibleReports(
  database: Database,
  moderatorId: string,
  reason: RawBuilder<string>,
): SelectQueryBuilder<Tables, 'reports', ReportRow> {
  const evidence = sql`report_evidence where report_id = reports.id`;
  return database
    .selectFrom('reports')
    .selectAll()
    .select([
      reason.as('reason'),
      buildUserName('reporterId').as('reporter'),
      buildUserName('targetUserId').as('targetUser'),
      sql<boolean>`exists (
        select from users where id = target_user_id and suspended_at is not null
      )`.as('isTargetUserSuspended'),
      sql<number>`(select count(*)::integer from ${evidence})`.as('evidenceEntryCount'),
      sql<EvidenceCounts>`(
        select coalesce(json_object_agg(source_type, count), '{}') from (
          select source_type, count(distinct source_id) from ${evidence} group by source_type
        ) counts where count > 0
      )`.as('evidenceCounts'),
    ])
    .where(isReportVisible(moderatorId));
}

/** If the reporter has an unresolved report of this target, adds to that one and returns its id. */
export async function upsertReport(
  transaction: Transaction,
  report: Insertable<Tables['reports']>,
): Promise<string> {
  const {id} = await transaction
    .insertInto('reports')
    .values(report)
    .onConflict(conflict =>
      conflict
        .columns(['targetId', 'reporterId'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({
          reasons: sql`reports.reasons || array(
            select unnest(excluded.reasons) except select unnest(reports.reasons)
          )`,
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
  cursorKey: [createdAt: Date, id: string] | undefined,
  limit: number,
): Promise<ReportRow[]> {
  return buildVisibleReports(database, moderatorId, LISTED_REPORT_REASON)
    .where('resolvedAt', 'is', null)
    .where(cursorKey ? sql<boolean>`(created_at, id) > (${sql.join(cursorKey)})` : sql.lit(true))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function findReport(
  database: Database,
  moderatorId: string,
  reportId: string,
): Promise<ReportRow | undefined> {
  return buildVisibleReports(database, moderatorId, REPORT_REASON)
    .where('id', '=', reportId)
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
