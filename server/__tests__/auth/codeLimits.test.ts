import {endpoints} from '@nowish/contract';
import {extractSignInCode} from '../../../dev/launcher/mailInbox';
import {getMailbox} from '../../src/modules/auth/emailAddress';
import {countByStatus, createTestUser, setUpTestServer} from '../support';
import {signInBrowser, TestBrowser} from '../landing/TestBrowser';
import {generateEmail, requestCode, signInByMail} from './authFlow';

const server = setUpTestServer({
  environment: {
    TRUSTED_PROXIES: '127.0.0.1,::1,10.0.0.0/8',
    SIGN_UP_EMAIL_DOMAINS: 'example.com,uni.example',
  },
});

function startAuth(email: string, forwardedFor: string, deviceTokens?: string[]) {
  return server.guest.call(endpoints.startAuth, {
    body: {email, intent: 'signUp', deviceTokens},
    headers: {'x-forwarded-for': forwardedFor},
  });
}

async function repeatCall(count: number, call) {
  return countByStatus(await Promise.all(Array.from({length: count}, (_, index) => call(index))));
}

/** Asks for a code, enters `wrongCodeCount` wrong ones, and returns the status of the correct one. */
async function attemptSignIn(email, forwardedFor, {wrongCodeCount = 0, deviceTokens = []} = {}) {
  const {challengeId} = (await startAuth(email, forwardedFor, deviceTokens)).body;
  const code = extractSignInCode(server.inbox.listMail({to: email}).at(-1));
  const verifyCode = value =>
    server.guest.call(endpoints.verifyAuth, {body: {challengeId, code: value}});
  await repeatCall(wrongCodeCount, () => verifyCode(code === '000000' ? '000001' : '000000'));
  return (await verifyCode(code)).status;
}

it('limits the codes of one network without affecting another', async () => {
  const email = generateEmail();

  expect(await repeatCall(35, () => startAuth(email, '203.0.113.1'))).toEqual({202: 10, 429: 25});

  expect(await attemptSignIn(email, '203.0.113.2')).toBe(200);
});

it('stops at 30 codes from all networks, except for a device that has signed in to the address', async () => {
  const {user, deviceToken} = await signInByMail(server);
  const otherDeviceToken = (await signInByMail(server)).deviceToken;

  expect(await repeatCall(32, index => startAuth(user.email, `203.0.113.${index}`))).toEqual({
    202: 29,
    429: 3,
  });

  expect((await startAuth(user.email, '198.51.100.1', [otherDeviceToken, 'a.b'])).status).toBe(429);
  expect(
    await attemptSignIn(user.email, '203.0.113.1', {deviceTokens: [otherDeviceToken, deviceToken]}),
  ).toBe(200);
});

it('exempts a browser that has signed in to the address from the ceiling, also after Sign out', async () => {
  const {email} = await createTestUser(server);
  const [knownBrowser, newBrowser] = [
    await signInBrowser(server, {email}),
    new TestBrowser(server),
  ];
  await newBrowser.open((await knownBrowser.submitForm('signOut')).url);

  await repeatCall(30, index => startAuth(email, `203.0.113.${index}`));

  expect((await newBrowser.submitForm('requestCode', {email})).status).toBe(429);
  expect((await knownBrowser.signIn({email})).text).toContain('Sign out');
  await knownBrowser.open('/delete-account');
  expect(await knownBrowser.requestCode({email})).toMatch(/^\d{6}$/);
});

it('limits wrong codes to 15 for a network and 45 for all but a known device', async () => {
  const {user, deviceToken} = await signInByMail(server);

  for (const network of ['203.0.113.1', '203.0.113.2', '203.0.113.3']) {
    expect(await attemptSignIn(user.email, network)).toBe(200);
    for (let count = 0; count < 3; count += 1)
      await attemptSignIn(user.email, network, {wrongCodeCount: 5});
    expect(await attemptSignIn(user.email, network)).toBe(429);
  }

  expect(await attemptSignIn(user.email, '203.0.113.4')).toBe(429);
  expect(await attemptSignIn(user.email, '203.0.113.1', {deviceTokens: [deviceToken]})).toBe(200);
});

it('gives subaddresses one limit', async () => {
  expect(
    await repeatCall(12, index => startAuth(`name+${index}@example.com`, '203.0.113.1')),
  ).toEqual({202: 10, 429: 2});
  expect(getMailbox('a.va+x@googlemail.com')).toBe('ava@gmail.com');
  expect(getMailbox('a.va@example.com')).toBe('a.va@example.com');
});

it.each([
  ['203.0.113.7:50001', '203.0.113.7:50002', 429],
  ['2001:db8::2', '2001:db8::abcd', 429],
  ['[2001:db8::2]:443', '2001:DB8:0:0::3', 429],
  ['::ffff:203.0.113.7', '203.0.113.7, 10.0.0.1:4000', 429],
  ['2001:db8::2', '2001:db8:0:1::2', 202],
])(
  'after 10 codes for X-Forwarded-For %s, answers %s with %i',
  async (first, second, expectedStatus) => {
    const email = generateEmail();
    await repeatCall(10, () => startAuth(email, first));

    expect((await startAuth(email, second)).status).toBe(expectedStatus);
  },
);

describe('SIGN_UP_EMAIL_DOMAINS', () => {
  const signUp = async email =>
    server.guest.call(endpoints.verifyAuth, {body: await requestCode(server, email)});

  it('admits subdomains and existing accounts', async () => {
    await createTestUser(server, {email: 'old@other.example'});

    for (const email of ['ava@uni.example', 'ava@cs.uni.example', 'old@other.example'])
      expect((await signUp(email)).status).toBe(200);
  });

  it.each(['ava@notuni.example', 'ava@uni.example.org'])(
    'rejects %s, and names the domains',
    async email => {
      expect(await signUp(email)).toMatchObject({
        status: 403,
        error: {
          code: 'SIGN_UP_RESTRICTED',
          message: expect.stringContaining('example.com, uni.example'),
        },
      });
    },
  );

  it('applies in a browser', async () => {
    const browser = new TestBrowser(server);
    await browser.open('/p/00000000-0000-4000-8000-000000000000');

    const {status, text} = await browser.signIn({displayName: 'Ava T', email: 'ava@other.example'});

    expect({status, text}).toEqual({status: 403, text: expect.stringContaining('uni.example')});
  });
});
