import {Readable} from 'node:stream';
import type {RequestContext} from '../../context';
import {selectPublicMedia, selectViewerMedia} from '../media/queries';
import {getPublicMediaUrl, getViewerMediaUrl} from '../media/urls';
import {getAccount} from '../users/service';
import {readExportLists, readOwnedMedia, type RowBatches} from './exportQueries';

/** Returns null for a photo that is no longer served, such as a replaced avatar. */
async function findPhotoUrl(
  {config, database, userId}: RequestContext,
  mediaId: string,
): Promise<string | null> {
  if ((await selectPublicMedia(database, {mediaId})).length > 0)
    return getPublicMediaUrl(config, mediaId);
  const isViewable = (await selectViewerMedia(database, {mediaId, viewerId: userId})).length > 0;
  return isViewable ? getViewerMediaUrl(config, mediaId, userId) : null;
}

async function* readPhotos(context: RequestContext): RowBatches {
  for await (const rows of readOwnedMedia(context.database, context.userId)) {
    for (const media of rows) yield [{...media, url: await findPhotoUrl(context, media.id)}];
  }
}

/** Encodes one JSON object with `fields`, which is not empty, and an array for each of `lists`. */
async function* encodeDocument(
  fields: object,
  lists: Record<string, RowBatches>,
): AsyncIterable<string> {
  yield JSON.stringify(fields).slice(0, -1);
  for (const [name, batches] of Object.entries(lists)) {
    yield `,${JSON.stringify(name)}:[`;
    let separator = '';
    for await (const rows of batches) {
      yield separator + JSON.stringify(rows).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}

/**
 * Streams all that is stored about the caller. It uses no transaction, because a slow client would
 * hold its connection, so a change during the download may appear in only some of the lists.
 */
export async function exportAccount(context: RequestContext): Promise<Readable> {
  const {database, userId, now} = context;
  const fields = {exportedAt: now, account: await getAccount(database, userId)};
  const lists = {...readExportLists(database, userId), photos: readPhotos(context)};
  return Readable.from(encodeDocument(fields, lists), {objectMode: false});
}
