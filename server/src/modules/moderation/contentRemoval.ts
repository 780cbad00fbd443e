import type {EvidenceCounts, EvidenceSourceType} from '@nowish/contract';
import {lockPlan} from '../../access/planAccess';
import {raiseLivePlanVersions} from '../../access/planVersions';
import type {Transaction} from '../../db/database';
import {getTranslator} from '../../i18n';
import {removeMessages} from '../chat/messageRemoval';
import {saveGroupChange} from '../groups/membership';
import {createNotifications} from '../notifications/createNotifications';
import {cancelLockedPlan, endSeries} from '../plans/transitions';
import {findAccount} from '../users/queries';
import {replaceUserSearchTerms} from '../users/searchTerms';
import {saveUserChange} from '../users/userChange';
import {findEvidenceSources} from './evidenceQueries';
import {clearPlanContent, findPlanCopyIds} from './planContent';
import type {ReportRow} from './reportQueries';

/** Removes the items and tells their author, who is the only element of `recipientIds` unless erased. */
type ContentRemover = (
  transaction: Transaction,
  sourceIds: string[],
  notification: {recipientIds: string[]; now: Date},
) => Promise<void>;

const CONTENT_REMOVERS: Record<EvidenceSourceType, ContentRemover> = {
  async profile(transaction, userIds, notification) {
    for (const userId of userIds) {
      const account = await findAccount(transaction, userId);
      if (!account) continue;
      const displayName = getTranslator(account.language)('moderation.replacementName');
      await raiseLivePlanVersions(transaction, userId, notification.now);
      await saveUserChange(transaction, userId, {displayName, bio: null, photoMediaId: null});
      await replaceUserSearchTerms(transaction, userId, null);
      await createNotifications(transaction, {type: 'profile_reset', ...notification});
    }
  },

  async plan(transaction, planIds, notification) {
    for (const planId of await findPlanCopyIds(transaction, planIds)) {
      await cancelLockedPlan(transaction, await lockPlan(transaction, planId), notification.now);
      await endSeries(transaction, planId, notification.now);
      await clearPlanContent(transaction, planId, notification.now);
      await createNotifications(transaction, {type: 'plan_removed', planId, ...notification});
    }
  },

  async group(transaction, groupIds, {now}) {
    // A group may have been deleted, or have another owner, since the report.
    const groups = await transaction
      .selectFrom('groups')
      .select(['id', 'ownerId'])
      .where('id', 'in', groupIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    for (const {id: groupId, ownerId} of groups) {
      await saveGroupChange(transaction, groupId, {name: ''});
      await createNotifications(transaction, {
        type: 'group_name_reset',
        groupId,
        recipientIds: [ownerId],
        now,
      });
    }
  },

  async joinNote(transaction, requestIds) {
    await transaction
      .updateTable('joinRequests')
      .set({note: null})
      .where('id', 'in', requestIds)
      .execute();
  },

  async message(transaction, messageIds, notification) {
    const chats = await transaction
      .selectFrom('messages')
      .select('planId')
      .distinct()
      .where('id', 'in', messageIds)
      .where('messageType', '=', 'user')
      .execute();
    await removeMessages(transaction, messageIds, notification.now);
    for (const {planId} of chats)
      await createNotifications(transaction, {type: 'message_removed', planId, ...notification});
  },
};

/** Removes the originals of the report's evidence, and returns the number of each type. */
export async function removeReportedContent(
  transaction: Transaction,
  {id, targetUserId}: ReportRow,
  retainedTypes: ReadonlySet<EvidenceSourceType>,
  now: Date,
): Promise<EvidenceCounts> {
  const notification = {recipientIds: targetUserId ? [targetUserId] : [], now};
  const removedCounts: EvidenceCounts = {};
  for (const {sourceType, sourceIds} of await findEvidenceSources(transaction, id)) {
    if (retainedTypes.has(sourceType)) continue;
    await CONTENT_REMOVERS[sourceType](transaction, sourceIds, notification);
    removedCounts[sourceType] = sourceIds.length;
  }
  return removedCounts;
}
