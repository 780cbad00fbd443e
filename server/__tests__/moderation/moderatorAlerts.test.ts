import {endpoints, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  createTestUser,
  createTestUsers,
  runJob,
  setUpTestServer,
  waitUntil,
  type TestUser,
} from '../support';
import {createReport, resolveReport} from './moderationRequests';

const server = setUpTestServer();
let moderator: TestUser;

beforeEach(async () => {
  await server.database.deleteFrom('users').execute();
  moderator = await createTestUser(server, {isModerator: true});
});

async function reportNewUser() {
  const [reporter, target] = await createTestUsers(server, 2);
  return createReport(reporter, 'user', target.id);
}

async function listSubjectsAfter(delayMs: number, recipient = moderator) {
  server.clock.advance(delayMs);
  await runJob(server, 'mail-moderators');
  return server.inbox
    .listMail({to: recipient.email})
    .map(({subject}) => subject)
    .sort();
}

it('sends waitingReportCount to an open device when a report arrives and when it is resolved', async () => {
  const recorder = await connectRecorder(moderator);
  const getCount = () =>
    recorder.getPayloads('current_user_changed').at(-1)?.user.waitingReportCount;
  const member = await createTestUser(server);

  const reportId = await reportNewUser();
  await waitUntil(() => getCount() === 1);
  expect((await member.fetchBody(endpoints.getCurrentUser)).waitingReportCount).toBe(0);

  await resolveReport(moderator, reportId, 'dismiss');
  await waitUntil(() => getCount() === 0);
});

it('mails at most once an hour, and only after a new report', async () => {
  await reportNewUser();
  expect(await listSubjectsAfter(0)).toEqual(['1 report is waiting']);

  await reportNewUser();
  expect(await listSubjectsAfter(HOUR_MS - MINUTE_MS)).toHaveLength(1);
  expect(await listSubjectsAfter(MINUTE_MS)).toEqual([
    '1 report is waiting',
    '2 reports are waiting',
  ]);
  expect(await listSubjectsAfter(2 * HOUR_MS)).toHaveLength(2);
});

it('tells a moderator nothing of a report about themselves, and obeys the mail toggle', async () => {
  const unsubscribed = await createTestUser(server, {
    isModerator: true,
    notificationSettings: {email: false},
  });

  await createReport(await createTestUser(server), 'user', moderator.id);

  expect((await moderator.fetchBody(endpoints.getCurrentUser)).waitingReportCount).toBe(0);
  expect(await listSubjectsAfter(0)).toEqual([]);
  expect(await listSubjectsAfter(0, unsubscribed)).toEqual([]);
});

it('retries in the next run after an SMTP failure', async () => {
  await reportNewUser();
  jest.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect(await listSubjectsAfter(0)).toEqual([]);
  expect(await listSubjectsAfter(MINUTE_MS)).toHaveLength(1);
});
