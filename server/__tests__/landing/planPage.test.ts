import {randomUUID} from 'node:crypto';
import {DAY_MS, endpoints} from '@nowish/contract';
import fc from 'fast-check';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {sendMessage} from '../../src/modules/chat/messageWriter';
import {createTestPlan, createTestUser, setUpTestServer, TestClient} from '../support';
import {signInBrowser, TestBrowser} from './TestBrowser';

const server = setUpTestServer();
let host, member, plan, params, path, browser: TestBrowser;

beforeEach(async () => {
  host = await createTestUser(server, {displayName: 'Sofi M'});
  member = await createTestUser(server, {displayName: 'Emma L'});
  plan = await createTestPlan(host, {attendees: [member], maxGuestCount: 1});
  params = {planId: plan.id};
  path = `/p/${plan.id}`;
  browser = await signInBrowser(server, member);
  await browser.open(path);
});

function sendHostMessage(text: string) {
  const context = {...server.context, now: server.clock.now(), userId: host.id};
  return sendMessage(context, {...params, clientId: randomUUID(), text});
}

async function listUserMessages() {
  const {items} = await host.fetchBody(endpoints.listMessages, {params});
  return items.filter(({messageType}) => messageType !== 'system');
}

describe('session', () => {
  it('is a Secure, HttpOnly, SameSite=Lax cookie that the API rejects, as the pages do a token', async () => {
    const response = await server.guest.sendRequest('POST', path, {
      headers: {
        origin: server.url,
        cookie: `__Host-session=${browser.cookies.get('__Host-session')}`,
      },
    });
    expect(response.headers['set-cookie']).toMatch(
      /^__Host-session=.*HttpOnly; Secure; SameSite=Lax/,
    );

    expect((await browser.open('/me')).status).toBe(401);
    const client = new TestClient(server, browser.cookies.get('__Host-session'));
    expect((await client.call(endpoints.getCurrentUser)).status).toBe(401);
    expect((await member.sendRequest('GET', path)).body).not.toContain(plan.pitch);
  });

  it.each([{origin: 'https://other.example'}, {origin: 'null'}, {}])(
    'returns 403 for a POST with %j',
    async headers => {
      expect((await browser.postForm(browser.getForm('leave'), {}, headers)).status).toBe(403);

      expect((await member.fetchBody(endpoints.getPlan, {params})).rsvpState).toBe('going');
    },
  );

  it('is revoked by Sign out', async () => {
    const cookie = browser.cookies.get('__Host-session');
    await browser.submitForm('signOut');
    browser.cookies.set('__Host-session', cookie);

    expect((await browser.open(path)).text).toContain('Continue with email');
  });

  it('lasts 60 days from the last action', async () => {
    server.clock.advance(59 * DAY_MS);
    await browser.submitForm('report', {target: `plan:${plan.id}`, reason: 'Spam'});
    server.clock.advance(59 * DAY_MS);
    expect((await browser.open(path)).text).toContain('This plan has ended');

    server.clock.advance(DAY_MS);
    expect((await browser.open(path)).text).toContain('Continue with email');
  });

  it('returns a typed message to the composer after it has expired', async () => {
    browser.cookies.clear();
    expect((await browser.submitForm('send', {text: 'On my way'})).status).toBe(401);

    await browser.signIn({email: member.email});

    expect(browser.getForm('send').values.text).toBe('On my way');
  });

  it('shows the reason of a report that it interrupted', async () => {
    server.clock.advance(61 * DAY_MS);

    const {status, text} = await browser.submitForm('report', {reason: 'They followed me'});

    expect({status, text}).toEqual({
      status: 401,
      text: expect.stringContaining('They followed me'),
    });
  });

  it('says that the account was deleted', async () => {
    await member.fetchBody(endpoints.deleteAccount);

    expect((await browser.open(path)).text).toContain('Your account was deleted');
  });

  it("counts a POST against the account's write limit, and states the wait", async () => {
    for (let count = 0; count < RATE_LIMITS.write.points; count += 1)
      await server.context.rateLimiter.consume('write', member.id).catch(() => undefined);

    const {status, text} = await browser.submitForm('send', {text: 'On my way'});

    expect({status, text}).toEqual({status: 429, text: expect.stringContaining('in 1 minute')});
    expect(text).toContain('On my way');
  });
});

describe('chat', () => {
  it('stores a repeated form once, and another text in that form as a new message', async () => {
    const form = browser.getForm('send');

    await Promise.all([browser.postForm(form, {text: 'Hi'}), browser.postForm(form, {text: 'Hi'})]);
    await browser.postForm(form, {text: 'Who brings cups?'});

    expect((await listUserMessages()).map(({text}) => text)).toEqual(['Hi', 'Who brings cups?']);
  });

  it('shows who can read, join lines, the pin, arrival statuses and the unread marker', async () => {
    const {id: messageId} = await sendHostMessage('By the steps');
    await host.fetchBody(endpoints.pinMessage, {params, body: {messageId}});
    await browser.submitForm('setArrival', {arrivalStatus: 'running_late'});

    const {text} = await browser.open(`${path}/chat`);

    expect(text).toMatch(
      /You Running late .*Anyone who joins can read.*Pinned by Sofi M By the steps.*You joined 1 new message/,
    );
    expect((await browser.submitForm('markRead')).text).not.toMatch(/\d new message/);
  });

  it('reacts, replies, and removes deleted text from the quote', async () => {
    const {id: messageId, sequenceNumber} = await sendHostMessage('Red coat');
    await browser.open(`${path}?message=${sequenceNumber}`);
    expect((await browser.submitForm('react', {emoji: '👍'})).text).toContain('👍 1');
    await browser.open(`${path}?reply=${sequenceNumber}`);
    expect((await browser.submitForm('send', {text: 'Seen'})).text).toContain(
      'Sofi M Red coat Seen',
    );

    await host.fetchBody(endpoints.deleteMessage, {params: {...params, messageId}});
    await browser.open(`${path}?message=${sequenceNumber + 1}`);
    const {body} = await browser.submitForm('deleteMessage');

    expect(body).not.toMatch(/Red coat|Seen/);
    expect((await listUserMessages()).map(({messageType}) => messageType)).toEqual([
      'removed',
      'removed',
    ]);
  });

  it('changes the version after a message, and not otherwise', async () => {
    const [, version] = /data-version="(\w+)"/.exec(browser.page.body);
    expect((await browser.open(`${path}/version`)).body).toBe(version);

    await sendHostMessage('Hi');

    expect((await browser.open(`${path}/version`)).body).not.toBe(version);
  });

  it('stays under 100 KB with the longest messages, and reaches each through earlier pages', async () => {
    for (let index = 0; index < 45; index += 1)
      await sendHostMessage(`[${index}]${'"'.repeat(990)}`);
    const shownIndexes = [];

    for (let url = path; url; url = /href="([^"]*before=\d+)#chat"/.exec(browser.page.body)?.[1]) {
      const {body, text} = await browser.open(url);
      expect(Buffer.byteLength(body)).toBeLessThan(100_000);
      shownIndexes.unshift(...text.match(/(?<=\[)\d+/g).map(Number));
    }

    expect(shownIndexes).toEqual(Array.from({length: 45}, (_, index) => index));
  });

  it('stays under 100 KB with 55 attendees, long names, details, a pin and long messages', async () => {
    await host.fetchBody(endpoints.updatePlan, {params, body: {details: '会'.repeat(500)}});
    for (let count = 2; count < 55; count += 1) {
      const user = await createTestUser(server, {displayName: '会'.repeat(30)});
      await user.fetchBody(endpoints.joinPlan, {params});
    }
    let message;
    for (let count = 0; count < 36; count += 1) message = await sendHostMessage('会'.repeat(900));
    await host.fetchBody(endpoints.pinMessage, {params, body: {messageId: message.id}});

    const {body, text} = await browser.open(path);

    expect(text).toContain('5 others');
    expect(Buffer.byteLength(body)).toBeLessThan(100_000);
  });

  it('shows any message as text', async () => {
    const fragment = fc.constantFrom(
      '<script>',
      '</p>',
      '"',
      "'",
      '&amp;',
      '{{name}}',
      '$t(page.you)',
      '${1}',
      'x',
    );
    const text = fc.array(fragment, {minLength: 1}).map(fragments => fragments.join(''));

    await fc.assert(
      fc.asyncProperty(text, async value => {
        expect((await browser.submitForm('send', {text: value})).text).toContain(` ${value} `);
      }),
      {seed: 14, numRuns: 15},
    );
  });
});

it('adds and removes a guest', async () => {
  expect((await browser.submitForm('changeGuests', {guestCount: '1'})).text).toContain('3 going');
  expect((await browser.submitForm('changeGuests', {guestCount: '2'})).status).toBe(400);
  expect((await browser.submitForm('changeGuests', {guestCount: '0'})).text).toContain('2 going');
});

it('shows a removed attendee only their unsent text, and lets them report', async () => {
  await host.fetchBody(endpoints.removeAttendee, {params: {...params, userId: member.id}});

  const {body, text} = await browser.submitForm('send', {text: 'Where are you?'});

  expect(text).toMatch(/Where are you\?.*This plan is unavailable/);
  expect(body).not.toMatch(/Corner Café|Sofi/);
  const values = {target: `plan:${plan.id}`, reason: 'Rude'};
  expect((await browser.submitForm('report', values)).text).toContain('moderators will look');
});

it('stores a repeated report once', async () => {
  const form = browser.getForm('report');
  const values = {target: `user:${host.id}`, reason: 'Sells tickets'};

  await Promise.all([browser.postForm(form, values), browser.postForm(form, values)]);

  const reports = server.database
    .selectFrom('reports')
    .select('reasons')
    .where('reporterId', '=', member.id);
  expect(await reports.execute()).toEqual([{reasons: [values.reason]}]);
});

it('tells an attendee who follows the mail that the plan was cancelled', async () => {
  await host.fetchBody(endpoints.cancelPlan, {params});

  const {text} = await browser.open(path);

  expect(text).toContain('This plan was cancelled');
  expect(text).not.toMatch(/invited|You’re in|Add to calendar/);
});

it('shows no arrival status after the end', async () => {
  await browser.submitForm('setArrival', {arrivalStatus: 'on_my_way'});
  server.clock.advance(DAY_MS / 2);

  const {text} = await browser.open(path);

  expect(text).toContain('This plan has ended');
  expect(text).not.toContain('On my way');
});

it('blocks the host, which hides the plan', async () => {
  const {text} = await browser.submitForm('block', {userId: host.id});

  expect(text).toMatch(/Blocked.*This plan is unavailable/);
  expect((await member.fetchBody(endpoints.getCurrentUser)).blockedIds).toEqual([host.id]);
});

it('returns no 5xx for any action or query with arbitrary values', async () => {
  const value = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom('-1', '1e99', '\u0000', plan.id, 'plan:x'),
  );
  const names = [
    'text',
    'clientId',
    'messageId',
    'guestCount',
    'userId',
    'target',
    'reason',
    'email',
    'code',
    'challengeId',
    'note',
    'nextIntent',
    'before',
    'read',
    'lastReadSequenceNumber',
  ];
  const intent = fc.constantFrom(
    'send',
    'react',
    'pin',
    'markRead',
    'join',
    'approve',
    'report',
    'createGroup',
    'requestCode',
    'verifyCode',
    'constructor',
  );
  const fields = fc.dictionary(fc.constantFrom(...names), value);

  await fc.assert(
    fc.asyncProperty(
      intent,
      fields,
      fc.constantFrom(browser, new TestBrowser(server)),
      async (name, values, client) => {
        const action = `${path}?${new URLSearchParams(values)}`;
        expect((await client.postForm({action, values}, {intent: name})).status).toBeLessThan(500);
      },
    ),
    {seed: 14, numRuns: 80},
  );
});
