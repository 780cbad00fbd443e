import {simpleParser} from 'mailparser';
import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  /** Increases in order of arrival, from 1. */
  id: number;
  /** The envelope recipient. */
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

export interface MailQuery {
  to?: string;
  /** Matches mail with a greater `id`. */
  afterId?: number;
  /** Matches only mail with a code in its subject. */
  hasCode?: true;
}

export interface MailInbox {
  smtpUrl: string;
  /** Returns the matching mail, oldest first. */
  listMail: (query?: MailQuery) => ReceivedMail[];
  /** Returns the `id` of the newest mail, or 0 when there is none. */
  getLatestId: () => number;
  /** Resolves with the newest matching mail as soon as one exists. */
  waitForMail: (query: MailQuery, timeoutMs?: number) => Promise<ReceivedMail>;
  close: () => Promise<void>;
}

const CODE_PATTERN = /\b\d{6}\b/;
const MAX_MAIL_COUNT = 5000;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Starts an SMTP server on a free loopback port. It keeps mail in memory and relays none. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let latestId = 0;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(parsedMail => {
        for (const recipient of session.envelope.rcptTo) {
          mails.push({
            id: ++latestId,
            to: recipient.address,
            subject: parsedMail.subject ?? '',
            text: parsedMail.text ?? '',
            html: parsedMail.html || null,
            receivedAt: new Date().toISOString(),
          });
          if (mails.length > MAX_MAIL_COUNT) mails.shift();
        }
        arrivals.emit('mail');
        callback();
      }, callback);
    },
  });
  // A client that resets its connection raises an `error` event, which would end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function listMail({to, afterId = 0, hasCode}: MailQuery = {}): ReceivedMail[] {
    return mails.filter(
      mail =>
        mail.id > afterId &&
        (to === undefined || mail.to === to) &&
        (!hasCode || CODE_PATTERN.test(mail.subject)),
    );
  }

  async function waitForMail(
    query: MailQuery,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const mail = listMail(query).at(-1);
      if (mail) return mail;
      await once(arrivals, 'mail', {signal}).catch(() => {
        throw new Error(`No mail matched ${JSON.stringify(query)} within ${timeoutMs} ms`);
      });
    }
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMail,
    getLatestId: () => latestId,
    waitForMail,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

export function extractSignInCode(mail: ReceivedMail): string {
  const code = CODE_PATTERN.exec(`${mail.subject}\n${mail.text}`)?.[0];
  if (!code) throw new Error(`Mail "${mail.subject}" to ${mail.to} contains no 6-digit code`);
  return code;
}
