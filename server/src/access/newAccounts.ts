import {HOUR_MS, LIMITS, splitLinks} from '@nowish/contract';
import type {Database} from '../db/database';
import {createFieldError} from '../errors';

/** Rejects a link in text that strangers will see, while the user's account is new. */
export async function assertLinksAllowed(
  database: Database,
  {userId, now}: {userId: string; now: Date},
  textsByFieldPath: Record<string, string | null | undefined>,
): Promise<void> {
  const [fieldPath] =
    Object.entries(textsByFieldPath).find(
      ([, text]) => text && splitLinks(text).some(({url}) => url),
    ) ?? [];
  if (!fieldPath) return;
  const newAccount = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('createdAt', '>', new Date(now.getTime() - LIMITS.newAccountHours * HOUR_MS))
    .executeTakeFirst();
  if (newAccount) throw createFieldError(fieldPath, 'validation.linkFromNewAccount');
}
