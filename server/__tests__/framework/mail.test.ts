import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import {startMailInbox} from '../../../dev/launcher/mailInbox';
import {DependencyUnavailableError} from '../../src/errors';
import {createLogger} from '../../src/logger';
import {
  buildTransportUrl,
  createSmtpMailer,
  RecipientRejectedError,
  type Mail,
} from '../../src/mail/mailer';

const PUBLIC_URL = 'https://nowish.test';
const MARKUP = '<script>alert("1")</script>; a, b \\ & c';
const LINK = {label: MARKUP, url: 'https://nowish.test/p/1?a=1&b="2"'};
const MAIL: Mail = {
  to: 'ava@example.com',
  subject: `${MARKUP}\r\nBcc: other@example.com`,
  language: 'en',
  heading: MARKUP,
  paragraphs: [MARKUP],
  footnote: MARKUP,
  action: LINK,
  unsubscribe: LINK,
};

function sendMail(smtpUrl: string) {
  return createSmtpMailer({smtpUrl, publicUrl: PUBLIC_URL, mailFrom: 'hello@nowish.test'}).sendMail(
    MAIL,
  );
}

it('keeps markup and line breaks as text in the subject and in both bodies', async () => {
  const inbox = await startMailInbox();

  await sendMail(inbox.smtpUrl).finally(inbox.close);

  const mails = inbox.listMail();
  expect(mails).toMatchObject([{to: MAIL.to, subject: `${MARKUP} Bcc: other@example.com`}]);
  expect(mails[0].text).toContain(`${MARKUP}\n${LINK.url}`);
  expect(mails[0].html).not.toContain('<script');
  expect(mails[0].html).toContain('&lt;script&gt;');
  expect(mails[0].html).toContain('href="https://nowish.test/p/1?a=1&amp;b=&quot;2&quot;"');
});

it.each([
  [550, RecipientRejectedError],
  [451, DependencyUnavailableError],
])(
  'classifies RCPT TO response %i and logs it without the address',
  async (responseCode, errorClass) => {
    const listener = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({address}, _session, callback) =>
        callback(Object.assign(new Error(`${address} rejected`), {responseCode})),
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const logLines: string[] = [];

    const error = await sendMail(
      `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    ).catch(rejection => rejection);
    listener.close();
    createLogger('info', {write: line => logLines.push(line)}).error({err: error}, 'Send failed');

    expect(error).toBeInstanceOf(errorClass);
    expect(JSON.parse(logLines[0]).err.cause).toMatchObject({responseCode});
    expect(logLines[0]).not.toContain(MAIL.to);
  },
);

it.each([
  ['smtp://mail.test:587', true],
  ['smtp://mail.test?requireTLS=false&ignoreTLS=true', true],
  ['smtp://127.0.0.1.mail.test', true],
  ['smtp://localhost:25', false],
  ['smtp://[::1]:25', false],
])('configures %s with requireTLS=%s', (smtpUrl, isTlsRequired) => {
  const options = Object.fromEntries(
    new URL(buildTransportUrl({smtpUrl, publicUrl: PUBLIC_URL})).searchParams,
  );

  expect(options).toMatchObject({
    requireTLS: String(isTlsRequired),
    ignoreTLS: 'false',
    'tls.rejectUnauthorized': String(isTlsRequired),
  });
});
