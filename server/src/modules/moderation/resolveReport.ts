import type {EvidenceCounts, ReportResolution} from '@nowish/contract';
import {lockUsers} from '../../access/userLocks';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {removeReportedContent} from './contentRemoval';
import {hasLogEntry, insertLogEntry} from './moderationLog';
import {publishQueueChange} from './moderatorAlerts';
import {setReportsResolved, type ReportRow} from './reportQueries';
import {getReportRow} from './reportQueue';
import {suspendUser} from './suspension';

/** Returns the number of removed items of each type. */
async function applyResolution(
  transaction: Transaction,
  report: ReportRow,
  {action, retainedSourceTypes = []}: ReportResolution,
  now: Date,
): Promise<EvidenceCounts> {
  if (action === 'dismiss') return {};
  const {targetType, targetId, targetUserId} = report;
  const retainedTypes = new Set(retainedSourceTypes);
  // A suspension hides the profile, so its content is retained for when the suspension is lifted.
  if (action === 'suspend') retainedTypes.add('profile');
  const removedCounts = await removeReportedContent(transaction, report, retainedTypes, now);
  if (action === 'suspend' && targetUserId) await suspendUser(transaction, targetUserId, now);
  // Other reports of a user have evidence of their own, so they stay in the queue.
  if (targetType !== 'user' && !retainedTypes.has(targetType))
    await setReportsResolved(transaction, {targetId}, now);
  return removedCounts;
}

/** A moderator's repeat of their own action succeeds without effect. */
export async function resolveReport(
  context: RequestContext,
  reportId: string,
  resolution: ReportResolution,
): Promise<void> {
  const {database, userId: moderatorId, now} = context;
  const report = await getReportRow(context, reportId);
  const {targetType, targetUserId} = report;
  const entry = {reportId, moderatorId, action: resolution.action};
  await runTransaction(database, async transaction => {
    if (targetUserId) await lockUsers(transaction, [targetUserId]);
    if (!(await setReportsResolved(transaction, {id: reportId}, now))) {
      if (await hasLogEntry(transaction, entry)) return;
      throw new ApiError('REPORT_RESOLVED');
    }
    const removedCounts = await applyResolution(transaction, report, resolution, now);
    await insertLogEntry(transaction, {
      ...entry,
      targetType,
      targetUserId,
      removedCounts,
      createdAt: now,
    });
    await publishQueueChange(transaction, targetUserId);
  });
}
