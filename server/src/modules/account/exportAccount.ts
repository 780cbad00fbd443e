import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {ApiError} from '../../errors';
import {getPublicMediaUrl, getViewerMediaUrl} from '../media/urls';
import {findAccount} from '../users/queries';
import {buildExportQueries, findOwnedMedia} from './exportQueries';

async function readExport(
  transaction: Transaction,
  {config, userId, now}: RequestContext,
): Promise<Record<string, unknown>> {
  const account = await findAccount(transaction, userId);
  if (!account) throw new ApiError('UNAUTHENTICATED');
  const lists: Record<string, object[]> = {};
  for (const [name, query] of Object.entries(buildExportQueries(transaction, userId))) {
    lists[name] = await query.execute();
  }
  const photos = (await findOwnedMedia(transaction, userId)).map(media => ({
    ...media,
    url:
      media.usage === 'chat'
        ? getViewerMediaUrl(config, media.id, userId)
        : getPublicMediaUrl(config, media.id),
  }));
  return {exportedAt: now, account, ...lists, photos};
}

/** Returns all that is stored about the caller, from one snapshot of the database. */
export function exportAccount(context: RequestContext): Promise<Record<string, unknown>> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => readExport(transaction, context));
}
