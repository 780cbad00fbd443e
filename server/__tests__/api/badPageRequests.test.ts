import {randomUUID} from 'node:crypto';
import {PLAN_ACTIONS} from '../../src/landing/plan/planActions';
import {generateEmail} from '../auth/authFlow';
import {createTestUser, setUpTestServer, type TestClient} from '../support';
import {CookieClient} from './CookieClient';
import {STRINGS} from './schemaMutations';
import {createResources, type Resources} from './validRequests';

const BAD_VALUES = [
  ...STRINGS,
  '-1',
  '0.5',
  '2147483648',
  '1e308',
  'user:',
  'group:',
  'a'.repeat(5000),
];
const QUERY_NAMES = ['notice', 'step', 'before', 'reply'];

const server = setUpTestServer();
let resources: Resources;

beforeAll(() => {
  // A 429 would keep a request from reaching the code under test.
  jest.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();
});

beforeEach(async () => {
  resources = await createResources(await createTestUser(server));
});

/** A valid form for each `intent` that has fields. */
function createForms({messageId, otherMember, groupId, token}: Resources) {
  const [clientId, userId] = [randomUUID(), otherMember.id];
  return {
    requestCode: {
      email: generateEmail(),
      displayName: 'Pat',
      nextIntent: 'join',
      guestCount: '0',
      note: 'Hello',
    },
    verifyCode: {challengeId: randomUUID(), code: '123456', email: generateEmail()},
    report: {target: `user:${userId}`, reason: 'Spam', invitationToken: token},
    block: {userId},
    join: {guestCount: '0', note: 'Hello'},
    changeGuests: {guestCount: '0'},
    approve: {userId},
    decline: {userId},
    createGroup: {clientId, name: 'Quiz team'},
    joinGroup: {groupId},
    send: {clientId, text: 'On my way', replyToMessageId: messageId, photoUrl: ''},
    react: {messageId, emoji: '👍'},
    deleteMessage: {messageId},
    pin: {messageId},
    markRead: {lastReadSequenceNumber: '1'},
    setArrival: {arrivalStatus: 'arrived'},
    mute: {isMuted: 'true'},
  };
}

/** Sends `fields` with each bad value in each field, and returns the cases that give a 5xx or no page. */
async function findFailures(
  client: TestClient,
  method: 'GET' | 'POST',
  path: string,
  fields: object,
  intent = '',
) {
  const failures = [];
  for (const name of Object.keys(fields)) {
    for (const value of BAD_VALUES) {
      const values = {intent, ...fields, [name]: value};
      const headers = {origin: server.url, 'content-type': 'application/x-www-form-urlencoded'};
      const options =
        method === 'GET' ? {query: values} : {headers, body: String(new URLSearchParams(values))};
      const {status, body} = await client.sendRequest(method, path, options);
      if (status >= 500 || (status !== 303 && !String(body).startsWith('<!doctype html>')))
        failures.push(
          `${status} for ${method} ${intent} ${name}=${JSON.stringify(value.slice(0, 40))}`,
        );
    }
  }
  return failures;
}

it.each([
  ['p', Object.keys(PLAN_ACTIONS)],
  ['i', ['requestCode', 'verifyCode', 'join', 'report']],
  ['g', ['mute']],
])(
  '/%s/:id gives a page and no 5xx for any query or form value',
  async (prefix, intents) => {
    const {host, plan, groupId, token} = resources;
    const path = `/${prefix}/${{p: plan.id, i: token, g: groupId}[prefix]}`;
    const browser = new CookieClient(server, host.id, host.email);
    const failures = [
      ...(await findFailures(
        browser,
        'GET',
        path,
        Object.fromEntries(QUERY_NAMES.map(name => [name, ''])),
      )),
      ...(await findFailures(browser, 'POST', path, {intent: ''})),
    ];

    for (const intent of intents) {
      const client = intent.endsWith('Code') ? server.guest : browser;
      failures.push(
        ...(await findFailures(client, 'POST', path, createForms(resources)[intent] ?? {}, intent)),
      );
    }

    expect(failures).toEqual([]);
  },
  120_000,
);
