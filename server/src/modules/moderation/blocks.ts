import type {Page, PageQuery, UserName} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {publishEvent} from '../../events/publishEvent';
import {createPage, decodeCursor, timestampCursorSchema} from '../../http/pagination';
import {liftGroupBlockRemovals, separateBlockedMembers} from '../groups/userTransitions';
import {revertBlockedChatNotifications} from '../notifications/chatNotifications';
import {liftBlockRemovals, separateBlockedUsers, type Block} from '../plans/userTransitions';
import {lockActiveUser, lockUsers} from '../../access/userLocks';
import {saveUserChange} from '../users/userChange';
import {deleteBlock, findBlockedUsers, findUserProfile, insertBlock} from './blockQueries';

/** Runs `applyChange` under both users' locks and, if it returns true, updates their devices. */
async function changeBlock(
  {database, userId: blockerId}: RequestContext,
  blockedId: string,
  applyChange: (transaction: Transaction, block: Block) => Promise<boolean>,
): Promise<void> {
  if (blockedId === blockerId) throw createFieldError('userId', 'validation.ownUserId');
  const userIds = [blockerId, blockedId];
  await runTransaction(database, async transaction => {
    // The blocked user's lock orders this change against their joins.
    await lockUsers(transaction, userIds);
    await lockActiveUser(transaction, blockerId);
    if (!(await applyChange(transaction, {blockerId, blockedId}))) return;
    await saveUserChange(transaction, blockerId);
    await publishEvent(transaction, {type: 'blocks_changed', userIds});
  });
}

export function blockUser(context: RequestContext, blockedId: string): Promise<void> {
  return changeBlock(context, blockedId, async (transaction, block) => {
    if (!(await findUserProfile(transaction, blockedId))) throw new ApiError('NOT_FOUND');
    if (!(await insertBlock(transaction, block, context.now))) return false;
    await separateBlockedMembers(transaction, block, context.now);
    await separateBlockedUsers(transaction, block, context.now);
    await revertBlockedChatNotifications(transaction, {userIds: [block.blockerId, blockedId]});
    return true;
  });
}

export function unblockUser(context: RequestContext, blockedId: string): Promise<void> {
  return changeBlock(context, blockedId, async (transaction, block) => {
    if (!(await deleteBlock(transaction, block))) return false;
    await liftBlockRemovals(transaction, block, context.now);
    await liftGroupBlockRemovals(transaction, block);
    return true;
  });
}

export async function listBlockedUsers(
  {database, userId}: RequestContext,
  {cursor, limit}: PageQuery,
): Promise<Page<UserName>> {
  const cursorKey = decodeCursor(cursor, timestampCursorSchema);
  const rows = await findBlockedUsers(database, userId, cursorKey, limit + 1);
  return createPage(
    rows,
    limit,
    ({createdAt, id}) => [createdAt, id],
    ({id, displayName}) => ({id, displayName}),
  );
}
