import {idSchema} from '@nowish/contract';
import type {RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import type {MediaUsage} from '../../db/tables/media';
import {createFieldError} from '../../errors';
import {getPublicMediaUrl} from './urls';

/** Returns the id of the caller's upload at `url`. Its first use fixes its `usage`. */
export async function claimMedia(
  transaction: Transaction,
  {config, userId}: Pick<RequestContext, 'config' | 'userId'>,
  url: string,
  usage: MediaUsage,
  fieldPath: string,
): Promise<string> {
  const mediaId = idSchema.safeParse(/([^/]+)\.jpg$/.exec(url)?.[1]).data;
  const media =
    mediaId &&
    url === getPublicMediaUrl(config, mediaId) &&
    (await transaction
      .updateTable('media')
      .set({usage})
      .where('id', '=', mediaId)
      .where('ownerId', '=', userId)
      .where(eb => eb('usage', 'is', null).or('usage', '=', usage))
      .returning('id')
      .executeTakeFirst());
  if (!media) throw createFieldError(fieldPath, 'validation.photoUrl');
  return media.id;
}
