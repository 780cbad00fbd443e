import type {EvidenceSourceType} from '@nowish/contract';
import {sql, type Insertable, type Selectable} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';

export type EvidenceRow = Selectable<Tables['reportEvidence']>;
export type NewEvidence = Omit<Insertable<Tables['reportEvidence']>, 'reportId'>;

/** Skips the entries that the report already has. */
export async function insertEvidence(
  transaction: Transaction,
  reportId: string,
  entries: NewEvidence[],
): Promise<void> {
  if (entries.length === 0) return;
  await transaction
    .insertInto('reportEvidence')
    .values(entries.map(entry => ({...entry, reportId})))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Returns up to `limit` entries of each report, starting after `cursorId`. */
export async function findEvidence(
  database: Database,
  reportIds: string[],
  limit: number,
  cursorId = 0,
): Promise<EvidenceRow[]> {
  const {rows} = await sql<EvidenceRow>`
    select entry.* from unnest(${reportIds}::uuid[]) report (id), lateral (
      select * from report_evidence
      where report_id = report.id and id > ${cursorId}
      order by id limit ${limit}
    ) entry
    order by entry.id`.execute(database);
  return rows;
}

/** The order is also that of the row locks: groups, then plans, then users. */
export function findEvidenceSources(
  database: Database,
  reportId: string,
): Promise<{sourceType: EvidenceSourceType; sourceIds: string[]}[]> {
  return database
    .selectFrom('reportEvidence')
    .select([
      'sourceType',
      sql<string[]>`array_agg(distinct source_id order by source_id)`.as('sourceIds'),
    ])
    .where('reportId', '=', reportId)
    .where('sourceId', 'is not', null)
    .groupBy('sourceType')
    .orderBy('sourceType')
    .execute();
}
