import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints, MINUTE_MS} from '@nowish/contract';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {
  createTestPlan,
  createTestUsers,
  runAdminCommand,
  runJob,
  setUpTestServer,
  startTestInstance,
} from '../support';

const PASSWORD = '25/abc';

const server = setUpTestServer();
const closers = [];

afterEach(() => Promise.all(closers.splice(0).map(close => close())));

/** Starts a relay that requires STARTTLS and `PASSWORD`, and an instance that sends through it. */
async function startRelay({password = PASSWORD, ...behavior} = {}) {
  const relay = {greetingDelayMs: 0, confirmationDelayMs: 0, rejection: null, ...behavior};
  const deliveries = [];
  const smtpServer = new SMTPServer({
    ...server.certificate,
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => void setTimeout(callback, relay.greetingDelayMs),
    onAuth: (credentials, _session, callback) =>
      credentials.password === PASSWORD
        ? callback(null, {user: credentials.username})
        : callback(new Error('5.7.8 Wrong password')),
    onRcptTo: (_address, _session, callback) => callback(relay.rejection),
    async onData(stream, {envelope, secure, user, hostNameAppearsAs}, callback) {
      const {subject} = await simpleParser(stream);
      deliveries.push({to: envelope.rcptTo[0].address, subject, secure, user, hostNameAppearsAs});
      await sleep(relay.confirmationDelayMs);
      callback(null, 'Queued as 4711');
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  const instance = await startTestInstance(server, {
    environment: {SMTP_URL: `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}`},
  });
  closers.push(instance.close, () => smtpServer.close());
  return {relay, deliveries, instance};
}

function createRejection(responseCode, text) {
  return Object.assign(new Error(text), {responseCode});
}

function requestCode(instance, email) {
  return instance.guest.call(endpoints.startAuth, {body: {email, intent: 'signUp'}});
}

it('signs in over STARTTLS, and greets with the host of PUBLIC_URL', async () => {
  const {instance, deliveries} = await startRelay();

  await requestCode(instance, 'first@example.com');

  expect(deliveries).toMatchObject([
    {to: 'first@example.com', secure: true, user: 'mailer', hostNameAppearsAs: 'nowish.test'},
  ]);
});

it.each([{greetingDelayMs: 6000}, {confirmationDelayMs: 5000}])(
  'mails a code that works through a relay with %j',
  async behavior => {
    const {instance, deliveries} = await startRelay(behavior);

    const {challengeId} = (await requestCode(instance, 'slow@example.com')).body;
    const [code] = /\d{6}/.exec(deliveries[0].subject);
    const response = await instance.guest.call(endpoints.verifyAuth, {body: {challengeId, code}});

    expect(response.status).toBe(200);
  },
);

it.each([
  [550, '5.7.1 Relaying denied', 503],
  [550, 'Relaying denied', 503],
  [451, '4.7.1 Greylisted', 503],
  [550, '5.1.1 No such user', 400],
])('answers "%i %s" at RCPT TO with status %i and logs it', async (responseCode, text, status) => {
  const {instance} = await startRelay({rejection: createRejection(responseCode, text)});

  expect((await requestCode(instance, 'rejected@example.com')).status).toBe(status);
  expect(instance.logLines.join()).toContain(`"responseCode":${responseCode}`);
});

it('retries a notification mail that the relay denied, and repeats none that it confirms late', async () => {
  const {instance, relay, deliveries} = await startRelay({
    rejection: createRejection(550, '5.7.1 Relaying denied'),
    confirmationDelayMs: 5000,
  });
  const [host, attendee] = await createTestUsers(server, 2);
  const plan = await createTestPlan(host, {attendees: [attendee]});
  await host.fetchBody(endpoints.cancelPlan, {params: {planId: plan.id}});
  const deliveryCounts = [];

  for (let runIndex = 0; runIndex < 3; runIndex++) {
    server.clock.advance(5 * MINUTE_MS);
    await runJob(instance, 'send-notification-mail');
    deliveryCounts.push(deliveries.filter(({to}) => to === attendee.email).length);
    relay.rejection = null;
  }

  expect(deliveryCounts).toEqual([0, 1, 1]);
});

describe('admin send-test-mail', () => {
  it('prints the reply with which the relay accepts the mail', async () => {
    const {instance} = await startRelay();

    expect(await runAdminCommand(instance, 'send-test-mail', 'operator@example.com')).toMatchObject(
      {
        exitCode: 0,
        stdout: 'The relay replied: 250 Queued as 4711\n',
      },
    );
  });

  it('prints the reply with which the relay rejects the password', async () => {
    const {instance} = await startRelay({password: 'wrong'});

    expect(await runAdminCommand(instance, 'send-test-mail', 'operator@example.com')).toMatchObject(
      {
        exitCode: 1,
        stderr: expect.stringContaining('535 5.7.8 Wrong password'),
      },
    );
  });
});
