import type {ReportCreation} from '@nowish/contract';
import {lockActiveUser} from '../../access/userLocks';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {findLink} from '../invitations/queries';
import {insertEvidence} from './evidenceQueries';
import {publishQueueChange} from './moderatorAlerts';
import {upsertReport} from './reportQueries';
import {SNAPSHOT_CAPTURERS} from './snapshots';

/** Returns the id of the caller's open report of the target. */
export async function createReport(
  {database, rateLimiter, userId: reporterId, now}: RequestContext,
  {targetType, targetId: requestedId, reason, invitationToken}: ReportCreation,
): Promise<string> {
  if (!requestedId && !invitationToken) throw createFieldError('targetId', 'validation.invalid');
  await rateLimiter.consume('report', reporterId);
  return runTransaction(database, async transaction => {
    await lockActiveUser(transaction, reporterId);
    const link = invitationToken ? await findLink(transaction, invitationToken) : undefined;
    const linkTargetId = link?.planId ?? link?.groupId ?? null;
    const targetId = requestedId ?? linkTargetId;
    const reporter = {id: reporterId, linkTargetId, now};
    const snapshot =
      targetId && (await SNAPSHOT_CAPTURERS[targetType](transaction, reporter, targetId));
    if (!snapshot) throw new ApiError('NOT_FOUND');
    const targetUserId = snapshot.authorId;
    if (targetUserId === reporterId) throw createFieldError('targetId', 'validation.ownUserId');
    const entries = snapshot.entries.filter(entry => entry.text || entry.photoMediaId);
    const reportId = await upsertReport(transaction, {
      reporterId,
      targetType,
      targetId,
      targetUserId,
      reasons: [reason],
      mediaIds: entries.flatMap(entry => entry.photoMediaId ?? []),
      createdAt: now,
    });
    await insertEvidence(transaction, reportId, entries);
    await publishQueueChange(transaction, targetUserId);
    return reportId;
  });
}
