import {DAY_MS} from '@nowish/contract';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import type {MediaStore} from './mediaStore';
import {deleteOwnedMedia, deleteUnreferencedMedia, lockMediaBatch} from './queries';

const UNREFERENCED_RETENTION_MS = 7 * DAY_MS;
const BATCH_SIZE = 200;

// Files are deleted before the rows' deletion commits, so that a failed run is repeated.
async function deleteFiles(mediaStore: MediaStore, deletedRows: {id: string}[]): Promise<void> {
  await Promise.all(deletedRows.map(({id}) => mediaStore.deletePhoto(id)));
}

export async function eraseOwnedMedia(
  transaction: Transaction,
  mediaStore: MediaStore,
  ownerId: string,
): Promise<void> {
  await deleteFiles(mediaStore, await deleteOwnedMedia(transaction, ownerId));
}

export async function eraseUnreferencedMedia({
  database,
  mediaStore,
  now,
}: OperationContext): Promise<void> {
  const createdBefore = new Date(now.getTime() - UNREFERENCED_RETENTION_MS);
  let afterId: string | undefined;
  do {
    afterId = await runTransaction(database, async transaction => {
      const mediaIds = await lockMediaBatch(transaction, {
        afterId,
        createdBefore,
        limit: BATCH_SIZE,
      });
      await deleteFiles(mediaStore, await deleteUnreferencedMedia(transaction, mediaIds));
      return mediaIds.at(-1);
    });
  } while (afterId);
}
