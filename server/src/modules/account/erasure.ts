import {DAY_MS, LIMITS} from '@nowish/contract';
import type {OperationContext} from '../../context';
import {encodeGeohash} from '../../db/geography';
import {runTransaction} from '../../db/transaction';
import {invalidateSenderChatHistories} from '../messages/historyVersion';
import {eraseOwnedMedia} from '../media/erasure';
import {publishQueueChange} from '../moderation/moderatorAlerts';
import {clearPlanContent} from '../moderation/planContent';
import {lockUsers} from '../../access/userLocks';
import {
  deleteSentMessages,
  deleteUser,
  eraseFiledReports,
  findDeletedUserIds,
  findHostedPlanIds,
} from './queries';

const ORIGIN = {lat: 0, lng: 0};
const ERASED_PLACE_COLUMNS = {
  ...ORIGIN,
  geohash: encodeGeohash(ORIGIN),
  isApproximate: false,
  areaName: '',
};

function eraseAccount(
  {database, mediaStore, now}: OperationContext,
  userId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockUsers(transaction, [userId]);
    // The plan rows remain, because they hold other people's chats.
    for (const planId of await findHostedPlanIds(transaction, userId)) {
      await clearPlanContent(transaction, planId, now, ERASED_PLACE_COLUMNS);
    }
    await invalidateSenderChatHistories(transaction, userId);
    await deleteSentMessages(transaction, userId);
    await eraseFiledReports(transaction, userId);
    await eraseOwnedMedia(transaction, mediaStore, userId);
    await deleteUser(transaction, userId);
    await publishQueueChange(transaction, userId);
  });
}

export async function eraseDeletedAccounts(context: OperationContext): Promise<void> {
  const deletedBefore = new Date(context.now.getTime() - LIMITS.erasure.delayDays * DAY_MS);
  for (const userId of await findDeletedUserIds(context.database, deletedBefore)) {
    // One failing account must not delay the others. The next run retries it.
    await eraseAccount(context, userId).catch((error: unknown) => {
      context.logger.error({err: error, userId}, 'Account erasure failed');
    });
  }
}
