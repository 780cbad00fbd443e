import type {ReportAction, ReportTargetType} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {getTranslator} from '../../i18n';
import {invalidateChatHistories} from '../messages/historyVersion';
import {replaceUserSearchTerms} from '../users/searchTerms';
import {lockPlan} from '../../access/planAccess';
import {cancelLockedPlan} from '../plans/transitions';
import {lockUsers} from '../../access/userLocks';
import {findAccount} from '../users/queries';
import {saveUserChange} from '../users/userChange';
import {clearPlanContent} from './planContent';
import {
  findQueuedReport,
  insertLogEntry,
  setReportsResolved,
  type ReportRow,
} from './reportQueries';
import {suspendUser} from './suspension';

async function removeProfileContent(transaction: Transaction, userId: string): Promise<void> {
  const account = await findAccount(transaction, userId);
  if (!account) return;
  const displayName = getTranslator(account.language)('moderation.replacementName');
  await saveUserChange(transaction, userId, {displayName, bio: null, photoMediaId: null});
  await replaceUserSearchTerms(transaction, userId, null);
}

async function removePlan(transaction: Transaction, planId: string, now: Date): Promise<void> {
  await cancelLockedPlan(transaction, await lockPlan(transaction, planId), now);
  await clearPlanContent(transaction, planId, now);
}

async function removeMessage(transaction: Transaction, messageId: string): Promise<void> {
  const message = await transaction
    .updateTable('messages')
    .set({messageType: 'removed', text: null, photoMediaId: null})
    .where('id', '=', messageId)
    .returning('planId')
    .executeTakeFirst();
  if (message) await invalidateChatHistories(transaction, [message.planId]);
}

const CONTENT_REMOVERS: Record<ReportTargetType, typeof removePlan> = {
  user: removeProfileContent,
  plan: removePlan,
  message: removeMessage,
};

async function applyAction(
  transaction: Transaction,
  {targetType, targetId, targetUserId}: ReportRow,
  action: Exclude<ReportAction, 'dismiss'>,
  now: Date,
): Promise<void> {
  const isSuspension = action === 'suspend';
  const isUserReport = targetType === 'user';
  // A suspension hides the profile, so its content is retained for when the suspension is lifted.
  if (!(isSuspension && isUserReport))
    await CONTENT_REMOVERS[targetType](transaction, targetId, now);
  if (isSuspension && targetUserId) await suspendUser(transaction, targetUserId, now);
  // Other reports of a user who stays active may concern their conduct, so they stay in the queue.
  if (isSuspension || !isUserReport) await setReportsResolved(transaction, {targetId}, now);
}

/** Rejects with NOT_FOUND when another moderator has already resolved the report. */
export function resolveReport(
  {database, userId: moderatorId, now}: RequestContext,
  reportId: string,
  action: ReportAction,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const report = await findQueuedReport(transaction, moderatorId, reportId);
    if (!report) throw new ApiError('NOT_FOUND');
    const {targetType, targetUserId} = report;
    if (targetUserId) await lockUsers(transaction, [targetUserId]);
    if (!(await setReportsResolved(transaction, {id: reportId}, now)))
      throw new ApiError('NOT_FOUND');
    if (action !== 'dismiss') await applyAction(transaction, report, action, now);
    await insertLogEntry(transaction, {
      action,
      moderatorId,
      targetType,
      targetUserId,
      createdAt: now,
    });
  });
}
