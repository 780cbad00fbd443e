import {SECOND_MS} from '@nowish/contract';
import {createTransport} from 'nodemailer';
import {isLoopbackUrl, type Config} from '../config';
import {DependencyUnavailableError} from '../errors';
import {renderMailHtml, renderMailText, type MailContent} from './layout';

const SMTP_TIMEOUT_MS = 4 * SECOND_MS;
const TIMEOUT_OPTIONS = ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const INVALID_MAILBOX_RESPONSE_CODES = [501, 550, 551, 553];

export interface Mail extends MailContent {
  to: string;
  subject: string;
}

export interface Mailer {
  /** Rejects with `RecipientRejectedError` or, if a retry may succeed, `DependencyUnavailableError`. */
  sendMail(mail: Mail): Promise<void>;
}

export class RecipientRejectedError extends Error {}

/** Nodemailer reads its transport options from the query of the URL. */
export function buildTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLoopback = isLoopbackUrl(smtpUrl);
  url.searchParams.set('requireTLS', String(!isLoopback));
  // A local relay commonly offers STARTTLS with a certificate that cannot be verified.
  url.searchParams.set('ignoreTLS', String(isLoopback));
  for (const option of TIMEOUT_OPTIONS) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return url.href;
}

function toMailError(cause: unknown): Error {
  const {command, responseCode = 0} = cause as {command?: string; responseCode?: number};
  return command === 'RCPT TO' && INVALID_MAILBOX_RESPONSE_CODES.includes(responseCode)
    ? new RecipientRejectedError(`RCPT TO failed with ${responseCode}`, {cause})
    : new DependencyUnavailableError('SMTP', cause);
}

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(buildTransportUrl(config.smtpUrl));
  return {
    async sendMail(mail) {
      const message = {
        from: config.mailFrom,
        to: mail.to,
        subject: mail.subject,
        text: renderMailText(mail),
        html: renderMailHtml(mail),
        list: mail.unsubscribe && {unsubscribe: mail.unsubscribe.url},
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(mail.unsubscribe && {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'}),
        },
      };
      await transport.sendMail(message).catch((error: unknown) => {
        throw toMailError(error);
      });
    },
  };
}
