import type {EvidenceEntry, Page, PageQuery, Report} from '@nowish/contract';
import {z} from 'zod';
import type {RequestContext} from '../../context';
import {ApiError} from '../../errors';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {getViewerMediaUrl} from '../media/urls';
import {findEvidence, type EvidenceRow} from './evidenceQueries';
import {findQueuedReports, findReport, type ReportRow} from './reportQueries';

const SNAPSHOT_ENTRY_COUNT = 5;

function serializeEvidence({config, userId}: RequestContext, row: EvidenceRow): EvidenceEntry {
  return {
    id: String(row.id),
    contentType: row.contentType,
    text: row.text,
    photoUrl: row.photoMediaId && getViewerMediaUrl(config, row.photoMediaId, userId),
    createdAt: row.createdAt?.toISOString() ?? null,
  };
}

function serializeReport(context: RequestContext, row: ReportRow, evidence: EvidenceRow[]): Report {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    reporter: row.reporter,
    targetUser: row.targetUser,
    isTargetUserSuspended: row.isTargetUserSuspended,
    snapshot: evidence
      .filter(entry => entry.reportId === row.id)
      .map(entry => serializeEvidence(context, entry)),
    evidenceEntryCount: row.evidenceEntryCount,
    evidenceCounts: row.evidenceCounts,
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
  };
}

export async function listReports(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<Report>> {
  const {database, userId} = context;
  const cursorKey = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findQueuedReports(database, userId, cursorKey, limit + 1);
  const reportIds = rows.map(({id}) => id);
  const evidence = await findEvidence(database, reportIds, SNAPSHOT_ENTRY_COUNT);
  return createPage(
    rows,
    limit,
    ({createdAt, id}) => [createdAt, id],
    row => serializeReport(context, row, evidence),
  );
}

export async function getReportRow(
  {database, userId}: RequestContext,
  reportId: string,
): Promise<ReportRow> {
  const row = await findReport(database, userId, reportId);
  if (!row) throw new ApiError('NOT_FOUND');
  return row;
}

export async function getReport(context: RequestContext, reportId: string): Promise<Report> {
  const row = await getReportRow(context, reportId);
  const evidence = await findEvidence(context.database, [reportId], SNAPSHOT_ENTRY_COUNT);
  return serializeReport(context, row, evidence);
}

export async function listReportEvidence(
  context: RequestContext,
  reportId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<EvidenceEntry>> {
  const cursorId = decodeCursor(cursor, z.int32());
  await getReportRow(context, reportId);
  return createPage(
    await findEvidence(context.database, [reportId], limit + 1, cursorId),
    limit,
    row => row.id,
    row => serializeEvidence(context, row),
  );
}
