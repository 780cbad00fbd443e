import {endpoints, HOUR_MS, MINUTE_MS, SECOND_MS} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import {runTransaction} from '../../src/db/transaction';
import {createNotifications} from '../../src/modules/notifications/createNotifications';
import {createRange, createTestChat} from '../chat/chatFixture';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUsers, runJob, setUpTestServer, type TestUser} from '../support';
import {listNotifications} from './notificationRequests';

const server = setUpTestServer();

/** Acknowledges and returns what a device would now alert the user to. */
async function takeAlerts(user: TestUser) {
  const {items} = await user.fetchBody(endpoints.listNotifications, {
    query: {unacknowledged: true},
  });
  await server.database
    .updateTable('notifications')
    .set({acknowledgedAt: server.clock.now()})
    .where('id', 'in', [randomUUID(), ...items.map(({id}) => id)])
    .execute();
  return items;
}

async function advanceAndRunJob(durationMs: number, jobName = 'release-deferred-notifications') {
  server.clock.advance(durationMs);
  await runJob(server, jobName);
}

it('alerts for three quick edits, then once a minute, and emits the last one', async () => {
  const {host, attendee, params} = await createTestChat(server);
  const alertSeconds: number[] = [];

  for (let second = 0; second < 160; second += 10) {
    const place = {name: `Place ${second}`, lat: -34.9 + second / 1e4, lng: -56.19};
    await host.fetchBody(endpoints.updatePlan, {params, body: {place}});
    if ((await takeAlerts(attendee)).length > 0) alertSeconds.push(second);
    server.clock.advance(10 * SECOND_MS);
  }
  const recorder = await connectRecorder(attendee);
  await advanceAndRunJob(40 * SECOND_MS);

  expect(alertSeconds).toEqual([0, 10, 20, 80, 140]);
  expect(await recorder.waitForEvents('notification')).toMatchObject([
    {body: expect.stringContaining('Place 150'), isSilent: false, unreadCount: 1},
  ]);
});

it('alerts a host 6 times in a loop of 20 joins and leaves, and then to the last state', async () => {
  const [host, user] = await createTestUsers(server, 2);
  const params = {planId: (await createTestPlan(host)).id};
  const alerts = [];

  for (let index = 0; index < 20; index += 1) {
    for (const endpoint of [endpoints.joinPlan, endpoints.leavePlan]) {
      await user.fetchBody(endpoint, {params});
      alerts.push(...(await takeAlerts(host)));
    }
  }
  await advanceAndRunJob(MINUTE_MS);

  expect(alerts).toHaveLength(6);
  expect(await takeAlerts(host)).toMatchObject([{type: 'attendee_left'}]);
});

it('delivers every chat message, silently after three in quick succession', async () => {
  const {attendee, plan, hostSocket} = await createTestChat(server);
  const recorder = await connectRecorder(attendee);

  for (const number of createRange(1, 5)) {
    if (number === 5) server.clock.advance(MINUTE_MS);
    await hostSocket.sendText(plan, `Message ${number}`);
    await recorder.waitForEvents('notification', number);
  }

  const silentFlags = recorder.getPayloads('notification').map(({isSilent}) => isSilent);
  expect(silentFlags).toEqual([false, false, false, true, false]);
});

it('replaces a reached minimum with a lost one, and mails the current state after 15 minutes', async () => {
  const startAt = server.clock.getTimestamp(5 * HOUR_MS);
  const {attendee, otherAttendee, plan, params} = await createTestChat(server, {
    minimumCount: 3,
    startAt,
  });
  const listSubjects = () => server.inbox.listMail({to: attendee.email}).map(mail => mail.subject);
  await advanceAndRunJob(2 * MINUTE_MS, 'send-notification-mail');

  for (const endpoint of [endpoints.leavePlan, endpoints.joinPlan, endpoints.leavePlan])
    await otherAttendee.fetchBody(endpoint, {params});
  await advanceAndRunJob(15 * MINUTE_MS - 1, 'send-notification-mail');
  expect(listSubjects()).toEqual([`It’s on: ${plan.pitch}`]);
  await advanceAndRunJob(1, 'send-notification-mail');

  expect(listSubjects().slice(1)).toEqual([`More people needed: ${plan.pitch}`]);
  expect(await listNotifications(attendee)).toMatchObject([
    {type: 'minimum_lost', body: expect.stringContaining('2 of the 3 needed')},
  ]);
});

it('writes 3 plan_invitation per host in 24 hours, also from concurrent transactions', async () => {
  const [host, otherHost, invitee] = await createTestUsers(server, 3);
  async function invite(actor: TestUser, count = 1) {
    const hosts = await createTestUsers(server, count);
    const plans = await Promise.all(hosts.map(user => createTestPlan(user)));
    const request = {actorId: actor.id, recipientIds: [invitee.id], now: server.clock.now()};
    await Promise.all(
      plans.map(({id: planId}) =>
        runTransaction(server.database, transaction =>
          createNotifications(transaction, {type: 'plan_invitation', planId, ...request}),
        ),
      ),
    );
    return (await listNotifications(invitee)).length;
  }

  expect(await invite(host, 5)).toBe(3);
  expect(await invite(otherHost)).toBe(4);
  server.clock.advance(24 * HOUR_MS);
  expect(await invite(host)).toBe(5);
});

it('replaces a repeated request and a repeated pin, and mails each once per 15 minutes', async () => {
  const [host, attendee, requester] = await createTestUsers(server, 3);
  const startAt = server.clock.getTimestamp(5 * HOUR_MS);
  const plan = await createTestPlan(host, {attendees: [attendee], startAt});
  const params = {planId: plan.id};
  await host.fetchBody(endpoints.updatePlan, {params, body: {audience: 'approval'}});
  await host.fetchBody(endpoints.markNotificationsRead, {body: {}});
  const message = await (await connectRecorder(host, plan)).sendText(plan, 'Bring shoes');
  const mailCounts = [];

  for (let index = 0; index < 5; index += 1) {
    await requester.fetchBody(endpoints.withdrawJoinRequest, {params});
    await requester.fetchBody(endpoints.createJoinRequest, {params, body: {}});
    for (const messageId of [null, message.id])
      await host.fetchBody(endpoints.pinMessage, {params, body: {messageId}});
    await advanceAndRunJob(5 * MINUTE_MS, 'send-notification-mail');
    mailCounts.push(
      [host, attendee].map(({email}) => server.inbox.listMail({to: email}).length).join(),
    );
  }

  expect(mailCounts).toEqual(['1,1', '1,1', '1,1', '2,2', '2,2']);
  expect(await listNotifications(host, 'join_requested')).toHaveLength(1);
  expect(await listNotifications(attendee, 'message_pinned')).toHaveLength(1);
});
