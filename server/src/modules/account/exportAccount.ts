import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {getPublicMediaUrl, getViewerMediaUrl} from '../media/urls';
import {getAccount} from '../users/service';
import {buildExportQueries, findOwnedMedia} from './exportQueries';

async function readExport(
  transaction: Transaction,
  {config, userId, now}: RequestContext,
): Promise<Record<string, unknown>> {
  const account = await getAccount(transaction, userId);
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
