import type {ModerationLogEntry, Page, PageQuery, Report, ReportCreation} from '@nowish/contract';
import {z} from 'zod';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {getViewerMediaUrl} from '../media/urls';
import {lockActiveUser} from '../../access/userLocks';
import {
  findLogEntries,
  findQueuedReports,
  insertReport,
  type QueuedReportRow,
} from './reportQueries';
import {SNAPSHOT_CAPTURERS} from './snapshots';

export function createReport(
  {database, userId, now}: RequestContext,
  report: ReportCreation,
): Promise<string> {
  return runTransaction(database, async transaction => {
    await lockActiveUser(transaction, userId);
    const captureSnapshot = SNAPSHOT_CAPTURERS[report.targetType];
    const snapshot = await captureSnapshot(transaction, userId, report.targetId);
    if (!snapshot) throw new ApiError('NOT_FOUND');
    const {targetUserId, entries} = snapshot;
    if (targetUserId === userId) throw createFieldError('targetId', 'validation.ownUserId');
    return insertReport(transaction, {
      ...report,
      reporterId: userId,
      targetUserId,
      snapshot: JSON.stringify(entries),
      mediaIds: entries.flatMap(entry => entry.photoMediaId ?? []),
      createdAt: now,
    });
  });
}

function serializeReport({config, userId}: RequestContext, row: QueuedReportRow): Report {
  const {id, targetType, targetId, reason, reporter, targetUser} = row;
  const snapshot = row.snapshot.map(({photoMediaId, ...entry}) => ({
    ...entry,
    photoUrl: photoMediaId && getViewerMediaUrl(config, photoMediaId, userId),
  }));
  const createdAt = row.createdAt.toISOString();
  return {id, targetType, targetId, reason, reporter, targetUser, snapshot, createdAt};
}

export async function listReports(
  context: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<Report>> {
  const after = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findQueuedReports(context.database, context.userId, after, limit + 1);
  return createPage(
    rows,
    limit,
    ({createdAt, id}) => [createdAt, id],
    row => serializeReport(context, row),
  );
}

export async function listModerationLog(
  {database}: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<ModerationLogEntry>> {
  const rows = await findLogEntries(database, decodeCursor(cursor, z.int32()), limit + 1);
  return createPage(
    rows,
    limit,
    row => row.sequenceNumber,
    ({sequenceNumber, createdAt, ...entry}) => ({...entry, createdAt: createdAt.toISOString()}),
  );
}
