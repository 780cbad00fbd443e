import {sql} from 'kysely';
import type {Config} from '../../config';
import type {Database} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import type {Translator} from '../../i18n';
import {createKeyedHash, isHashEqual} from '../../keyedHash';
import type {MailLink} from '../../mail/layout';
import {saveUserChange} from '../users/userChange';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

function signUserId({secretKey}: Config, userId: string): string {
  return createKeyedHash(secretKey, 'unsubscribe', userId);
}

/** The link does not expire. It authorises nothing but turning the user's mail toggle off. */
export function getUnsubscribeUrl(config: Config, userId: string): string {
  return `${config.publicUrl}${UNSUBSCRIBE_PATH}/${userId}/${signUserId(config, userId)}`;
}

export function getUnsubscribeLink(config: Config, t: Translator, userId: string): MailLink {
  return {label: t('notificationMail.unsubscribe'), url: getUnsubscribeUrl(config, userId)};
}

export function isUnsubscribeSignatureValid(
  config: Config,
  userId: string,
  signature: string,
): boolean {
  return isHashEqual(signature, signUserId(config, userId));
}

export function disableNotificationMail(database: Database, userId: string): Promise<void> {
  return runTransaction(database, transaction =>
    saveUserChange(transaction, userId, {
      notificationSettings: sql`notification_settings || '{"email": false}'`,
    }),
  );
}
