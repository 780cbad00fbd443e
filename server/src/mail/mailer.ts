import {isIPv4} from 'node:net';
import {SECOND_MS} from '@nowish/contract';
import {createTransport} from 'nodemailer';
import {isLoopbackUrl, type MailConfig} from '../config';
import {DependencyUnavailableError} from '../errors';
import {renderMailHtml, renderMailText, type MailContent} from './layout';

// A relay that does not greet fails within the app's 15 s timeout. One that has greeted gets much
// longer, because a timeout after the message's last byte would repeat a delivered mail.
const TIMEOUTS_MS = {
  dnsTimeout: 4 * SECOND_MS,
  // Includes the greeting and the STARTTLS upgrade.
  connectionTimeout: 11 * SECOND_MS,
  socketTimeout: 60 * SECOND_MS,
};
const INVALID_MAILBOX_RESPONSE_CODES = [501, 550, 551, 553];
// RFC 3463 and RFC 7505: no such mailbox or domain, bad syntax, moved, no mail service, disabled.
const INVALID_MAILBOX_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const ENHANCED_STATUS_PATTERN = /^\d{3}[ -](\d\.\d+\.\d+)/;
const RELAY_POLICY_PATTERN = /relay|sender|authenticat|spam|block|polic|denied/i;

export interface Mail extends MailContent {
  to: string;
  subject: string;
  attachments?: {filename: string; contentType: string; content: string}[];
}

export interface Mailer {
  /**
   * Resolves with the relay's final reply. Rejects with `RecipientRejectedError` or, if a retry may
   * succeed, `DependencyUnavailableError`.
   */
  sendMail(mail: Mail): Promise<string>;
}

export class RecipientRejectedError extends Error {}

/** The argument of EHLO: a domain, or an address literal in brackets. */
function getGreetingName(publicUrl: string): string {
  const {hostname} = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

/** Nodemailer reads its transport options from the query of the URL. */
export function buildTransportUrl({smtpUrl, publicUrl}: Omit<MailConfig, 'mailFrom'>): string {
  const url = new URL(smtpUrl);
  // A local relay commonly offers STARTTLS with a certificate that cannot be verified.
  const isTlsRequired = !isLoopbackUrl(smtpUrl) || url.searchParams.get('requireTLS') === 'true';
  url.searchParams.set('requireTLS', String(isTlsRequired));
  url.searchParams.set('ignoreTLS', 'false');
  const defaults = {
    ...TIMEOUTS_MS,
    name: getGreetingName(publicUrl),
    'tls.rejectUnauthorized': isTlsRequired,
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  return url.href;
}

/** A relay also reports its own policy, such as "Relaying denied", in the reply to RCPT TO. */
function isMailboxInvalid(response: string): boolean {
  const status = ENHANCED_STATUS_PATTERN.exec(response)?.[1];
  if (status) return INVALID_MAILBOX_STATUSES.includes(status);
  return (
    INVALID_MAILBOX_RESPONSE_CODES.includes(parseInt(response, 10)) &&
    !RELAY_POLICY_PATTERN.test(response.replace(/\S+@\S+/g, ''))
  );
}

function toMailError(cause: unknown): Error {
  const {command, response = ''} = cause as {command?: string; response?: string};
  return command === 'RCPT TO' && isMailboxInvalid(response)
    ? new RecipientRejectedError(`RCPT TO failed: ${response}`, {cause})
    : new DependencyUnavailableError('SMTP', cause);
}

export function createSmtpMailer(config: MailConfig): Mailer {
  const transport = createTransport(buildTransportUrl(config));
  return {
    async sendMail(mail) {
      const message = {
        from: config.mailFrom,
        to: mail.to,
        subject: mail.subject,
        text: renderMailText(mail),
        html: renderMailHtml(mail),
        attachments: mail.attachments,
        list: mail.unsubscribe && {unsubscribe: mail.unsubscribe.url},
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(mail.unsubscribe && {'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'}),
        },
      };
      const {response} = await transport.sendMail(message).catch((error: unknown) => {
        throw toMailError(error);
      });
      return response;
    },
  };
}
