import {DAY_MS} from '@nowish/contract';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import type {MediaStore} from './mediaStore';
import {deleteOwnedMedia, deleteUnreferencedMedia, findMediaBatch} from './queries';

const UNREFERENCED_RETENTION_MS = 7 * DAY_MS;
const BATCH_SIZE = 1000;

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

export async function eraseMediaIfUnreferenced(
  transaction: Transaction,
  mediaStore: MediaStore,
  mediaIds: string[],
): Promise<void> {
  await deleteFiles(mediaStore, await deleteUnreferencedMedia(transaction, mediaIds));
}

export async function eraseUnreferencedMedia({
  database,
  mediaStore,
  now,
}: OperationContext): Promise<void> {
  const createdBefore = new Date(now.getTime() - UNREFERENCED_RETENTION_MS);
  let afterId: string | undefined;
  do {
    const rows = await findMediaBatch(database, {afterId, createdBefore, limit: BATCH_SIZE});
    const mediaIds = rows.filter(row => row.isUnreferenced).map(row => row.id);
    if (mediaIds.length > 0) {
      await runTransaction(database, transaction =>
        eraseMediaIfUnreferenced(transaction, mediaStore, mediaIds),
      );
    }
    afterId = rows.at(-1)?.id;
  } while (afterId);
}
