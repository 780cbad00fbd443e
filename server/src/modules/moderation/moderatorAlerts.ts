import {HOUR_MS, type Language} from '@nowish/contract';
import {sql, type NotNull} from 'kysely';
import {buildWaitingReportCount, isReportVisible} from '../../access/reportAccess';
import {isUserActive} from '../../access/visibility';
import type {Config} from '../../config';
import type {OperationContext} from '../../context';
import type {Database, Transaction} from '../../db/database';
import {getTranslator} from '../../i18n';
import {RecipientRejectedError, type Mail} from '../../mail/mailer';
import {getUnsubscribeUrl} from '../notifications/unsubscribe';
import {saveUserChange} from '../users/userChange';

interface Recipient {
  id: string;
  email: string;
  language: Language;
  waitingReportCount: number;
}

/** Updates `waitingReportCount` on the devices of each moderator but `targetUserId`. */
export async function publishQueueChange(
  transaction: Transaction,
  targetUserId: string | null,
): Promise<void> {
  await saveUserChange(
    transaction,
    sql`
      select id from users where is_moderator and id is distinct from ${targetUserId}
      order by id for no key update`,
  );
}

/** Marks the new reports as mailed and returns their ids, unless a mail went out within the hour. */
async function claimUnmailedReports(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .updateTable('reports')
    .set({mailedAt: now})
    .where('resolvedAt', 'is', null)
    .where('mailedAt', 'is', null)
    .where(
      sql<boolean>`not exists (select from reports where mailed_at > ${new Date(now.getTime() - HOUR_MS)})`,
    )
    .returning('id')
    .execute();
  return rows.map(({id}) => id);
}

function findRecipients(database: Database, reportIds: string[]): Promise<Recipient[]> {
  const moderatorId = sql.ref<string>('users.id');
  return database
    .selectFrom('users')
    .select(['id', 'email', 'language', buildWaitingReportCount().as('waitingReportCount')])
    .where(sql<boolean>`is_moderator and notification_settings -> 'email' = 'true'`)
    .where(isUserActive())
    .where(
      sql<boolean>`exists (select from reports where id = any(${reportIds}) and ${isReportVisible(moderatorId)})`,
    )
    .$narrowType<{email: NotNull}>()
    .execute();
}

function createQueueMail(config: Config, recipient: Recipient): Mail {
  const t = getTranslator(recipient.language);
  const subject = t('moderation.mail.subject', {count: recipient.waitingReportCount});
  return {
    to: recipient.email,
    language: recipient.language,
    subject,
    heading: subject,
    paragraphs: [t('moderation.mail.body')],
    footnote: t('moderation.mail.footnote'),
    unsubscribe: {
      label: t('notificationMail.unsubscribe'),
      url: getUnsubscribeUrl(config, recipient.id),
    },
  };
}

export async function mailModerators(context: OperationContext): Promise<void> {
  const {config, database, logger, mailer, now} = context;
  const reportIds = await claimUnmailedReports(database, now);
  if (reportIds.length === 0) return;
  let sentCount = 0;
  let isRetryable = false;
  for (const recipient of await findRecipients(database, reportIds)) {
    try {
      await mailer.sendMail(createQueueMail(config, recipient));
      sentCount += 1;
    } catch (error) {
      logger.error({err: error}, 'Moderator mail failed');
      isRetryable ||= !(error instanceof RecipientRejectedError);
    }
  }
  // After a partial failure, a retry would send some moderators a second mail within the hour.
  if (isRetryable && sentCount === 0)
    await database
      .updateTable('reports')
      .set({mailedAt: null})
      .where('id', 'in', reportIds)
      .execute();
}
