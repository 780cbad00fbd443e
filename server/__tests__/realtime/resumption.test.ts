import {endpoints, RESYNC_SCOPES} from '@nowish/contract';
import {sql} from 'kysely';
import {blockUser, createTestChat, getTexts, removeAttendee} from '../chat/chatFixture';
import {generatePlace} from '../plans/planRequests';
import {
  createTestPlan,
  createTestUser,
  setUpTestServer,
  startTestInstance,
  waitUntil,
  type TestUser,
} from '../support';
import {connectRecorder, type SocketRecorder} from './SocketRecorder';

const server = setUpTestServer();

/** Connects to another instance, runs `prepare`, and shuts that instance down. */
async function connectUntilRestart(
  user: TestUser,
  prepare?: (recorder: SocketRecorder) => unknown,
) {
  const instance = await startTestInstance(server);
  const recorder = await connectRecorder(user.createDevice(instance));
  await prepare?.(recorder);
  await instance.close();
  await recorder.waitForDisconnect();
  return {recorder, announcement: recorder.getPayloads('restarting')[0]};
}

async function resumeConnection(user: TestUser, announcement: {resumeToken: string}) {
  const recorder = await connectRecorder(user);
  const {scopes} = await recorder.emitEvent('resume', announcement);
  return {recorder, scopes};
}

function getChanges(recorder: SocketRecorder, field: 'planIds' | 'plans' | 'unavailablePlanIds') {
  return recorder.getPayloads('plans_changed').flatMap(payload => payload[field]);
}

it('restores the area, the plans and the room, with nothing to refetch', async () => {
  const {attendee, host, plan, hostSocket, params} = await createTestChat(server);
  const place = generatePlace();
  const {announcement} = await connectUntilRestart(attendee, async recorder => {
    await recorder.emitEvent('subscribe_area', {lat: place.lat, lng: place.lng, radius: 10});
    await recorder.emitEvent('subscribe_plans', {planIds: [plan.id]});
    await recorder.emitEvent('join_room', params);
  });

  const {recorder, scopes} = await resumeConnection(attendee, announcement);

  expect(scopes).toEqual([]);
  await hostSocket.sendText(plan, 'After');
  expect(getTexts(await recorder.waitForEvents('message'))).toEqual(['After']);
  const nearbyPlan = await createTestPlan(await createTestUser(server), {place});
  await host.fetchBody(endpoints.updatePlan, {params, body: {pitch: 'An edited pitch'}});
  await waitUntil(() => getChanges(recorder, 'planIds').includes(nearbyPlan.id));
  await waitUntil(() =>
    getChanges(recorder, 'plans').some(({pitch}) => pitch === 'An edited pitch'),
  );
});

it('accepts no connection while it delivers its queues', async () => {
  const user = await createTestUser(server);
  const instance = await startTestInstance(server);
  const device = user.createDevice(instance);
  const recorder = await connectRecorder(device);

  const {closePromise} = await server.database.transaction().execute(async transaction => {
    await sql`lock table event_log`.execute(transaction);
    const closePromise = instance.close();
    await waitUntil(() => !instance.app.server.listening);
    await expect(connectRecorder(device)).rejects.toThrow();
    expect(recorder.socket.connected).toBe(true);
    return {closePromise};
  });

  await closePromise;
  await recorder.waitForEvents('restarting');
});

it('delivers the events that are still queued before it announces the restart', async () => {
  const {attendee, plan, hostSocket} = await createTestChat(server);

  const {recorder} = await connectUntilRestart(attendee, async recorder => {
    await hostSocket.sendText(plan, 'First');
    await recorder.waitForEvents('chats_changed');
    await hostSocket.sendText(plan, 'Coalesced');
  });

  expect(recorder.events.at(-1)?.name).toBe('restarting');
  expect(recorder.getPayloads('chats_changed').at(-1)?.chats[0].lastMessage?.text).toBe(
    'Coalesced',
  );
});

it('replays the missed plan changes that the user may see, to no other socket', async () => {
  const [user, host, bystander] = [
    await createTestUser(server),
    await createTestUser(server),
    await createTestUser(server),
  ];
  const place = generatePlace();
  const area = {lat: place.lat, lng: place.lng, radius: 10};
  const hiddenPlan = await createTestPlan(host, {place});
  const {announcement} = await connectUntilRestart(user, recorder =>
    recorder.emitEvent('subscribe_area', area),
  );
  const bystanderRecorder = await connectRecorder(bystander);
  await bystanderRecorder.emitEvent('subscribe_area', area);
  const privatePlan = await createTestPlan(host, {place, audience: 'invite'});
  await host.fetchBody(endpoints.updatePlan, {
    params: {planId: hiddenPlan.id},
    body: {audience: 'invite'},
  });
  const publicPlan = await createTestPlan(host, {place});
  await waitUntil(() => getChanges(bystanderRecorder, 'planIds').includes(publicPlan.id));
  const bystanderEventCount = bystanderRecorder.events.length;

  const {recorder, scopes} = await resumeConnection(user, announcement);

  expect(scopes).toEqual([]);
  await recorder.waitForEvents('plans_changed');
  expect(getChanges(recorder, 'planIds')).toEqual([publicPlan.id]);
  expect(getChanges(recorder, 'unavailablePlanIds')).toEqual([hiddenPlan.id]);
  expect(JSON.stringify(recorder.events)).not.toContain(privatePlan.id);
  await bystanderRecorder.flushEvents();
  expect(bystanderRecorder.events).toHaveLength(bystanderEventCount);
});

type Chat = Awaited<ReturnType<typeof createTestChat>>;

it.each<[string, string[], (chat: Chat) => Promise<unknown>]>([
  ['a message', ['chats', 'notifications'], chat => chat.hostSocket.sendText(chat.plan, 'Missed')],
  [
    'a profile edit',
    ['account'],
    ({attendee}) => attendee.fetchBody(endpoints.updateCurrentUser, {body: {bio: 'Edited'}}),
  ],
  ['a removal', [...RESYNC_SCOPES], chat => removeAttendee(chat.host, chat.plan, chat.attendee)],
  ['a block', [...RESYNC_SCOPES], chat => blockUser(chat.otherAttendee, chat.attendee)],
  [
    'a cancellation',
    [...RESYNC_SCOPES],
    ({host, params}) => host.fetchBody(endpoints.cancelPlan, {params}),
  ],
  [
    'a crash of PostgreSQL',
    [...RESYNC_SCOPES],
    () => sql`truncate event_log`.execute(server.database),
  ],
])('names what to refetch after %s', async (_name, expectedScopes, causeChange) => {
  const chat = await createTestChat(server);
  const {announcement} = await connectUntilRestart(chat.attendee);
  await causeChange(chat);

  const {scopes} = await resumeConnection(chat.attendee, announcement);

  expect(scopes.toSorted()).toEqual(expectedScopes.toSorted());
});

it('requires a full resync for an altered token, and for that of another user', async () => {
  const user = await createTestUser(server);
  const {announcement} = await connectUntilRestart(user);

  const results = [
    await resumeConnection(user, {resumeToken: `A${announcement.resumeToken}`}),
    await resumeConnection(await createTestUser(server), announcement),
  ];

  expect(results.map(({scopes}) => scopes)).toEqual([RESYNC_SCOPES, RESYNC_SCOPES]);
});
