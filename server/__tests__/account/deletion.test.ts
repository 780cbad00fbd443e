import {endpoints, MINUTE_MS} from '@nowish/contract';
import {postMessage} from '../moderation/moderationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  runJob,
  setUpTestServer,
} from '../support';
import {fetchAllPages} from '../support/fetchAllPages';

const server = setUpTestServer();

it('sends nothing for the pending reminders, mail and alerts of a deleted account', async () => {
  const [host, attendee] = await createTestUsers(server, 2);
  const options = {lastLocation: MONTEVIDEO, nearbyAlert: {categories: ['coffee'], radiusKm: 10}};
  const deletedUser = await createTestUser(server, options);
  const activeUser = await createTestUser(server, options);
  const users = [deletedUser, activeUser];
  await createTestPlan(host, {attendees: users});
  const cancelledPlan = await createTestPlan(host, {attendees: users});
  await host.fetchBody(endpoints.cancelPlan, {params: {planId: cancelledPlan.id}});
  const params = {planId: (await createTestPlan(host, {capacity: 2, attendees: [attendee]})).id};
  for (const user of users) await user.fetchBody(endpoints.createCapacityAlert, {params});

  await deletedUser.fetchBody(endpoints.deleteAccount);
  await attendee.fetchBody(endpoints.leavePlan, {params});
  await runJob(server, 'write-nearby-alerts');
  server.clock.advance(16 * MINUTE_MS);
  await runJob(server, 'write-reminders');
  await runJob(server, 'send-notification-mail');

  const findNotifications = ({id}) =>
    server.database
      .selectFrom('notifications')
      .select('type')
      .distinct()
      .where('userId', '=', id)
      .orderBy('type')
      .execute();
  expect((await findNotifications(activeUser)).map(({type}) => type)).toEqual([
    'capacity_available',
    'nearby_plan',
    'plan_cancelled',
    'plan_reminder',
  ]);
  expect(await findNotifications(deletedUser)).toEqual([]);
  const recipients = server.inbox.listMail().map(({to}) => to);
  expect(recipients).toContain(activeUser.email);
  expect(recipients).not.toContain(deletedUser.email);
});

it('ends every session and socket, hides the profile and frees the address', async () => {
  const [user, viewer] = await createTestUsers(server, 2);
  const otherDevice = user.createDevice();
  const socket = await otherDevice.connectSocket();
  const disconnectReason = new Promise(resolve => socket.once('disconnect', resolve));

  expect((await user.call(endpoints.deleteAccount)).status).toBe(202);

  expect(await disconnectReason).toBe('io server disconnect');
  expect((await otherDevice.call(endpoints.getCurrentUser)).status).toBe(401);
  expect((await viewer.call(endpoints.getProfile, {params: {userId: user.id}})).status).toBe(404);
  expect((await createTestUser(server, {email: user.email})).id).not.toBe(user.id);
});

it('deletes an account that has no profile', async () => {
  const user = await createTestUser(server, {displayName: null});

  expect((await user.call(endpoints.deleteAccount)).status).toBe(202);
});

it('cancels hosted plans, which still open, and notifies their attendees', async () => {
  const [host, attendee] = await createTestUsers(server, 2);
  const {id: planId} = await createTestPlan(host, {attendees: [attendee]});

  await host.fetchBody(endpoints.deleteAccount);

  expect(await attendee.fetchBody(endpoints.getPlan, {params: {planId}})).toMatchObject({
    status: 'cancelled',
    hostId: null,
    host: null,
    goingCount: 1,
  });
  expect(await fetchAllPages(attendee, endpoints.listNotifications)).toMatchObject([
    {type: 'plan_cancelled', planId},
  ]);
});

it('reopens seats and anonymises messages', async () => {
  const [host, user] = await createTestUsers(server, 2);
  const params = {planId: (await createTestPlan(host, {capacity: 2, attendees: [user]})).id};
  await postMessage(user, params.planId, 'On my way');
  const pageBefore = await host.fetchBody(endpoints.listMessages, {params});

  await user.fetchBody(endpoints.deleteAccount);

  expect(await host.fetchBody(endpoints.getPlan, {params})).toMatchObject({
    status: 'open',
    goingCount: 1,
  });
  const pageAfter = await host.fetchBody(endpoints.listMessages, {params});
  expect(pageAfter.items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({text: 'On my way', senderId: null, sender: null}),
    ]),
  );
  expect(JSON.stringify(pageAfter)).not.toContain(user.id);
  expect(pageAfter.historyVersion).not.toBe(pageBefore.historyVersion);
});

it('keeps counts true, with no 500, when joins race the deletion of the host and of a joiner', async () => {
  for (let roundIndex = 0; roundIndex < 8; roundIndex++) {
    const [host, deletedJoiner, joiner] = await createTestUsers(server, 3);
    const params = {planId: (await createTestPlan(host)).id};
    await createTestPlan(deletedJoiner, {attendees: [host]});

    const responses = await Promise.all([
      joiner.call(endpoints.joinPlan, {params}),
      host.call(endpoints.deleteAccount),
      deletedJoiner.call(endpoints.joinPlan, {params}),
      deletedJoiner.call(endpoints.deleteAccount),
    ]);

    expect(responses.filter(({status}) => status >= 500)).toEqual([]);
    expect(await joiner.fetchBody(endpoints.getPlan, {params})).toMatchObject({
      status: 'cancelled',
      goingCount: responses[0].status === 200 ? 1 : 0,
    });
  }
});
