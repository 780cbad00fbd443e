import type {Database, Transaction} from '../../db/database';

/** Clears every personal column. The row remains, to link the content that the erasure deletes. */
export async function anonymizeUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({
      deletionRequestedAt: now,
      email: null,
      displayName: null,
      photoMediaId: null,
      bio: null,
      cityId: null,
      lastLat: null,
      lastLng: null,
      lastLocationAt: null,
      isModerator: false,
    })
    .where('id', '=', userId)
    .execute();
}

/** Deletes all that could still notify the user. */
export async function deleteNotificationState(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.deleteFrom('nearbyAlerts').where('userId', '=', userId).execute();
  await transaction.deleteFrom('chatStates').where('userId', '=', userId).execute();
  // Those about the user stay hidden until the erasure: a deleted row cannot be withdrawn from a tray.
  await transaction.deleteFrom('notifications').where('userId', '=', userId).execute();
}

export async function findBlockerIds(database: Database, blockedId: string): Promise<string[]> {
  const blocks = await database
    .selectFrom('userBlocks')
    .select('blockerId')
    .where('blockedId', '=', blockedId)
    .orderBy('blockerId')
    .execute();
  return blocks.map(({blockerId}) => blockerId);
}

export async function findDeletedUserIds(
  database: Database,
  deletedBefore: Date,
): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', deletedBefore)
    .orderBy('deletionRequestedAt')
    .execute();
  return users.map(({id}) => id);
}

export async function findHostedPlanIds(database: Database, hostId: string): Promise<string[]> {
  const plans = await database
    .selectFrom('plans')
    .select('id')
    .where('hostId', '=', hostId)
    .orderBy('id')
    .execute();
  return plans.map(({id}) => id);
}

export async function deleteSentMessages(
  transaction: Transaction,
  senderId: string,
): Promise<void> {
  await transaction.deleteFrom('messages').where('senderId', '=', senderId).execute();
}

/** An unresolved report stays in the queue with its snapshot, without the reporter's own words. */
export async function eraseFiledReports(
  transaction: Transaction,
  reporterId: string,
): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({reasons: [], reporterId: null})
    .where('reporterId', '=', reporterId)
    .execute();
}

/** Cascades to the user's blocks and to the reports about them. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
