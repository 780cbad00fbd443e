import {sql, type Insertable} from 'kysely';
import type {Database, Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {MediaTables} from '../../db/tables/media';
import {isGoing, isMessageVisible, isPlanVisible, isUserActive} from '../../db/visibility';

const isAvatar = sql<boolean>`exists (select from users where users.photo_media_id = media.id)`;
const isCover = sql<boolean>`exists (select from plans where plans.cover_media_id = media.id)`;
const isChatPhoto = sql<boolean>`exists (select from messages where messages.photo_media_id = media.id)`;
const isReported = sql<boolean>`exists (select from reports where reports.media_ids @> array[media.id])`;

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

/** Returns a row for an active user's avatar, cover or not yet used upload. */
export const selectPublicMedia = defineStatement<{mediaId: string}, object>(
  'select_public_media',
  bind => sql`
    select from media join users owner on owner.id = media.owner_id
    where media.id = ${bind('mediaId')}
      and ${isUserActive('owner')}
      and (media.usage is null or ${isAvatar} or ${isCover})`,
);

/** Returns a row for a photo in a chat that the viewer can read, or in a report that they moderate. */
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
        or (viewer.is_moderator and ${isReported})
      )`,
);

/** Locks the next batch in id order, which makes a concurrent `claimMedia` wait. */
export async function lockMediaBatch(
  transaction: Transaction,
  {
    afterId,
    createdBefore,
    limit,
  }: {afterId: string | undefined; createdBefore: Date; limit: number},
): Promise<string[]> {
  let query = transaction.selectFrom('media').select('id').where('createdAt', '<=', createdBefore);
  if (afterId) query = query.where('id', '>', afterId);
  const rows = await query.orderBy('id').limit(limit).forUpdate().skipLocked().execute();
  return rows.map(({id}) => id);
}

export function deleteUnreferencedMedia(
  transaction: Transaction,
  mediaIds: string[],
): Promise<{id: string}[]> {
  return transaction
    .deleteFrom('media')
    .where(
      sql<boolean>`id = any(${mediaIds}) and not (${isAvatar} or ${isCover} or ${isChatPhoto} or ${isReported})`,
    )
    .returning('id')
    .execute();
}

export function deleteOwnedMedia(
  transaction: Transaction,
  ownerId: string,
): Promise<{id: string}[]> {
  return transaction.deleteFrom('media').where('ownerId', '=', ownerId).returning('id').execute();
}
