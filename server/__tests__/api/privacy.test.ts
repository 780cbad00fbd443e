import {DAY_MS, endpoints, MINUTE_MS} from '@nowish/contract';
import {jobs} from '../../src/jobs';
import {requestCode} from '../auth/authFlow';
import {blockUser, createReport, resolveReport} from '../moderation/moderationRequests';
import {connectRecorder, type SocketRecorder} from '../realtime/SocketRecorder';
import {
  createTestPlan,
  fetchMetrics,
  METRICS_TOKEN,
  MONTEVIDEO,
  runJob,
  setUpTestServer,
  TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

const MESSAGE_TEXT = 'I am wearing the yellow raincoat';
// No pin is at any of these positions, nor at their values rounded to 2 decimal places.
const HOME_POSITIONS = {
  Hana: {lat: -34.871234, lng: -56.161234},
  Ava: {lat: -34.882345, lng: -56.172345},
  Omar: {lat: -34.893456, lng: -56.183456},
};

const server = setUpTestServer({environment: {LOG_LEVEL: 'trace', METRICS_TOKEN}});
const credentials: string[] = [];
const codes: string[] = [];
let members: Member[];

/** A user who signed up by mail, and who records every response and socket event. */
class Member extends TestUser {
  readonly responseTexts: string[] = [];
  recorder!: SocketRecorder;
  home!: typeof MONTEVIDEO;

  override async getAccessToken() {
    return this.accessToken!;
  }

  override async sendRequest(...parameters: Parameters<TestUser['sendRequest']>) {
    const response = await super.sendRequest(...parameters);
    this.responseTexts.push(JSON.stringify(response.headers), response.bytes.toString());
    return response;
  }

  getReceivedText() {
    const mail = server.inbox.listMail({to: this.email});
    return [...this.responseTexts, JSON.stringify([this.recorder.events, mail])].join('\n');
  }
}

async function signUpMember(displayName: keyof typeof HOME_POSITIONS) {
  const email = `${displayName.toLowerCase()}.private@example.com`;
  const body = await requestCode(server, email);
  const {user, ...firstTokens} = await server.guest.fetchBody(endpoints.verifyAuth, {body});
  await server.guest.call(endpoints.verifyAuth, {body});
  const tokens = await server.guest.fetchBody(endpoints.refreshSession, {body: firstTokens});
  const pushToken = `push-token-of-${displayName}`;
  credentials.push(...Object.values(firstTokens), ...Object.values(tokens), pushToken);
  codes.push(body.code);

  const home = HOME_POSITIONS[displayName];
  const member = Object.assign(new Member(server, user.id, email), tokens, {home});
  await member.fetchBody(endpoints.updateCurrentUser, {
    body: {
      displayName,
      photoUrl: await uploadTestPhoto(member),
      lastLocation: home,
      nearbyAlert: {categories: ['coffee'], radiusKm: 20},
    },
  });
  await member.fetchBody(endpoints.setPushToken, {body: {token: pushToken}});
  member.recorder = await connectRecorder(member);
  await member.recorder.emitEvent('subscribe_area', home);
  return member;
}

/** Calls every GET endpoint of the contract, as each member and about each member. */
async function callEveryReadEndpoint(planId: string) {
  for (const member of members) {
    for (const [index, {id: userId}] of members.entries()) {
      const params = {planId, userId, documentId: 'privacy'};
      const query = {...member.home, q: Object.keys(HOME_POSITIONS)[index], ids: planId};
      for (const endpoint of Object.values(endpoints)) {
        if (endpoint.method === 'GET') await member.call(endpoint, {params, query});
      }
    }
  }
}

async function runEveryJob() {
  for (const {name} of jobs) await runJob(server, name);
}

beforeAll(async () => {
  members = [await signUpMember('Hana'), await signUpMember('Ava'), await signUpMember('Omar')];
  const [host, attendee, moderator] = members;
  await server.database
    .updateTable('users')
    .set({isModerator: true})
    .where('id', '=', moderator.id)
    .execute();

  // The default pin is the host's own position.
  const place = {name: 'Near the park', ...host.home, isApproximate: true};
  const params = {planId: (await createTestPlan(host, {place, attendees: [attendee]})).id};
  for (const {recorder} of members) await recorder.emitEvent('join_room', params);
  for (const member of members) {
    const photoUrl = await uploadTestPhoto(member);
    await member.recorder.sendMessage({...params, text: MESSAGE_TEXT, photoUrl});
    await member.recorder.sendMessage({...params, text: `${MESSAGE_TEXT}\u0000`});
  }
  const [message] = await attendee.recorder.waitForEvents('message', 2);
  await attendee.sendRequest('GET', message.photoUrl!);
  credentials.push(new URL(message.photoUrl!).searchParams.get('signature')!);
  await attendee.fetchBody(endpoints.setArrivalStatus, {params, body: {arrivalStatus: 'arrived'}});
  const reportId = await createReport(attendee, 'message', message.id);
  await callEveryReadEndpoint(params.planId);

  await host.fetchBody(endpoints.updatePlan, {
    params,
    body: {place: {name: 'Café', ...MONTEVIDEO}},
  });
  server.clock.advance(20 * MINUTE_MS);
  await runEveryJob();
  await resolveReport(moderator, reportId, 'remove_content');
  await host.fetchBody(endpoints.cancelPlan, {params});
  await attendee.recorder.waitForEvents('plan_cancelled');
  await blockUser(attendee, moderator);
  await callEveryReadEndpoint(params.planId);

  await host.sendRequest('GET', `/unknown/${host.email}`, {query: host.home});
  await host.sendRequest('GET', `/plans/%E0%A4%A`, {query: host.home});
  await host.sendRequest('POST', '/auth/start', {
    headers: {'content-type': 'application/json'},
    body: `{"email": ${host.email}}`,
  });
  await host.fetchBody(endpoints.deleteAccount);
  await attendee.fetchBody(endpoints.signOut);
  server.clock.advance(15 * DAY_MS);
  await runEveryJob();
});

it.each([
  ['logs at the trace level', async () => server.logLines.join('')],
  ['metrics', async () => String((await fetchMetrics(server)).body)],
])(
  '%s hold no coordinates, token, code, email address or message text',
  async (_name, readText) => {
    const text = await readText();
    const coordinates = [MONTEVIDEO, ...Object.values(HOME_POSITIONS)]
      .flatMap(position => Object.values(position))
      .map(degrees => String(degrees).slice(0, '-00.00'.length));
    const values = [
      ...coordinates,
      ...credentials,
      ...members.map(({email}) => email),
      MESSAGE_TEXT,
    ];

    expect(text).toContain('/auth/verify');
    expect(values.filter(value => text.includes(value))).toEqual([]);
    // A process id or a byte count may equal a code, but is never inside a string.
    expect(text).not.toMatch(new RegExp(`"[^":\n]*\\b(${codes.join('|')})\\b[^":\n]*"`));
  },
);

it("sends no user another user's email address or location, in a response, an event or a mail", () => {
  for (const member of members) {
    const text = member.getReceivedText();
    const numbers = text.match(/-\d+\.\d+/g)!.map(Number);
    const hasEmail = ({email}: Member) => text.includes(email);
    const hasLocation = ({home}: Member) =>
      Object.values(home).some(
        degrees => numbers.includes(degrees) || numbers.includes(Number(degrees.toFixed(2))),
      );

    // The member's own export has both, which shows that the search can find them.
    expect(members.filter(hasEmail).map(({email}) => email)).toEqual([member.email]);
    expect(members.filter(hasLocation).map(({email}) => email)).toEqual([member.email]);
  }
});
