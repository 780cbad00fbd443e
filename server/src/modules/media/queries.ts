import {sql, type Insertable} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {MediaTables} from '../../db/tables/media';
import {isGoing, isMessageVisible, isUserActive} from '../../access/visibility';
import {isPlanVisible} from '../../access/planPolicy';

// OFFSET 0 keeps these as index lookups. The planner would otherwise hash a table for each batch.
const isAvatar = sql<boolean>`exists (select from users where users.photo_media_id = media.id offset 0)`;
const isCover = sql<boolean>`exists (select from plans where plans.cover_media_id = media.id offset 0)`;
const isChatPhoto = sql<boolean>`exists (select from messages where messages.photo_media_id = media.id offset 0)`;
const isDeletedChatPhoto = sql<boolean>`exists (select from deleted_messages where photo_media_id = media.id offset 0)`;
const isReported = sql<boolean>`exists (select from reports where reports.media_ids @> array[media.id])`;
const isUnreferenced = sql<boolean>`not (${isChatPhoto} or ${isDeletedChatPhoto} or ${isCover} or ${isAvatar} or ${isReported})`;

export async function insertMedia(
  database: Database,
  media: Insertable<MediaTables['media']>,
): Promise<string> {
  const {id} = await database
    .insertInto('media')
    .values(media)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the time of the owner's upload that has `offset` newer ones. */
export async function findUploadTime(
  database: Database,
  ownerId: string,
  offset: number,
): Promise<Date | undefined> {
  const row = await database
    .selectFrom('media')
    .select('createdAt')
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .offset(offset)
    .limit(1)
    .executeTakeFirst();
  return row?.createdAt;
}

/** Returns a row for an active user's avatar, cover or not yet used upload. */
export const selectPublicMedia = defineStatement<{mediaId: string}, object>(
  'select_public_media',
  bind => sql`
    select from media join users owner on owner.id = media.owner_id
    where media.id = ${bind('mediaId')}
      and ${isUserActive('owner')}
      and (media.usage is null or ${isAvatar} or ${isCover})`,
);

/**
 * Returns a row for a photo in a chat that the viewer can read, in a report that they moderate, or
 * in a deleted message of their own, which their export lists.
 */
export const selectViewerMedia = defineStatement<{mediaId: string; viewerId: string}, object>(
  'select_viewer_media',
  bind => sql`
    select from media, users viewer
    where media.id = ${bind('mediaId')}
      and viewer.id = ${bind('viewerId')}
      and ${isUserActive('viewer')}
      and (
        exists (
          select from messages join plans on plans.id = messages.plan_id
          where messages.photo_media_id = media.id
            and ${isGoing(bind('viewerId'))}
            and ${isPlanVisible(bind('viewerId'))}
            and ${isMessageVisible(bind('viewerId'))}
        )
        or (media.owner_id = viewer.id and ${isDeletedChatPhoto})
        or (viewer.is_moderator and ${isReported})
      )`,
);

/** Returns the next batch in id order. It takes no lock, because a row lock is a write. */
export function findMediaBatch(
  database: Database,
  {
    afterId,
    createdBefore,
    limit,
  }: {afterId: string | undefined; createdBefore: Date; limit: number},
): Promise<{id: string; isUnreferenced: boolean}[]> {
  let query = database
    .selectFrom('media')
    .select(['id', isUnreferenced.as('isUnreferenced')])
    .where('createdAt', '<=', createdBefore);
  if (afterId) query = query.where('id', '>', afterId);
  return query.orderBy('id').limit(limit).execute();
}

export async function deleteUnreferencedMedia(
  transaction: Transaction,
  mediaIds: string[],
): Promise<{id: string}[]> {
  // The lock makes a concurrent `claimMedia` wait. The next statement sees every earlier reference.
  const lockedRows = await transaction
    .selectFrom('media')
    .select('id')
    .where(sql<boolean>`id = any(${mediaIds})`)
    .forUpdate()
    .skipLocked()
    .execute();
  return transaction
    .deleteFrom('media')
    .where(sql<boolean>`id = any(${lockedRows.map(({id}) => id)})`)
    .where(isUnreferenced)
    .returning('id')
    .execute();
}

export function deleteOwnedMedia(
  transaction: Transaction,
  ownerId: string,
): Promise<{id: string}[]> {
  return transaction.deleteFrom('media').where('ownerId', '=', ownerId).returning('id').execute();
}
