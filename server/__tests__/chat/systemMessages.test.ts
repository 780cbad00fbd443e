import {DAY_MS, endpoints, LIMITS, MINUTE_MS} from '@nowish/contract';
import fc from 'fast-check';
import {createUnreadCounter} from '../../src/modules/chat/unreadCounter';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, runJob, setUpTestServer} from '../support';
import {blockUser, createRange, createTestChat, fetchMessages, removeAttendee} from './chatFixture';

const server = setUpTestServer();

function describeEvents(messages) {
  return messages.map(
    ({systemEvent: {type, params}}) => `${type} ${params.user?.displayName ?? params.placeName}`,
  );
}

it('writes a line for a join, a leave and a removal, which the chats list ignores', async () => {
  const {host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);

  await attendee.fetchBody(endpoints.leavePlan, {params});
  await removeAttendee(host, plan, otherAttendee);

  const {items} = await host.fetchBody(endpoints.listMessages, {params});
  expect(describeEvents(items)).toEqual([
    'attendee_joined Ava',
    'attendee_joined Omar',
    'attendee_left Ava',
    'attendee_left Omar',
  ]);
  expect(items[0]).toMatchObject({messageType: 'system', senderId: null, sender: null});
  expect(await hostSocket.waitForEvents('message', 2)).toEqual(items.slice(2));
  expect((await host.fetchBody(endpoints.listChats)).items).toMatchObject([
    {lastMessage: null, unreadCount: 0},
  ]);
  expect(hostSocket.getPayloads('chats_changed')).toEqual([]);
});

it("sends the chat's state to a user who joins", async () => {
  const {plan, hostSocket, params} = await createTestChat(server);
  await hostSocket.sendText(plan, 'Welcome');
  const user = await createTestUser(server);
  const socket = await connectRecorder(user);

  await user.fetchBody(endpoints.joinPlan, {params});

  const [{chats}] = await socket.waitForEvents('chats_changed');
  expect(chats).toMatchObject([{planId: plan.id, lastMessage: {text: 'Welcome'}, unreadCount: 1}]);
  expect((await user.fetchBody(endpoints.listChats)).items).toMatchObject(chats);
});

it('bounds the lines of a join and leave loop, and ends on the last state', async () => {
  const {host, attendee, plan, hostSocket, params} = await createTestChat(server);

  for (const index of createRange(1, 20))
    await attendee.fetchBody(index % 2 ? endpoints.leavePlan : endpoints.joinPlan, {params});
  const events = describeEvents(await fetchMessages(host, params));
  await hostSocket.sendText(plan, 'Still here?');
  await attendee.fetchBody(endpoints.leavePlan, {params});

  expect(events.length).toBeLessThanOrEqual(6);
  expect(events.at(-1)).toBe('attendee_joined Ava');
  expect(describeEvents((await fetchMessages(host, params)).slice(-1))).toEqual([
    'attendee_left Ava',
  ]);
});

it('overwrites the third line of an edit loop until a minute has passed', async () => {
  const {host, plan, hostSocket, params} = await createTestChat(server);
  const renamePlace = name =>
    host.fetchBody(endpoints.updatePlan, {params, body: {place: {...plan.place, name}}});

  for (const name of 'ABCDE') await renamePlace(name);
  server.clock.advance(MINUTE_MS);
  await renamePlace('F');

  expect(describeEvents(await fetchMessages(host, params))).toEqual(
    [...'ABEF'].map(name => `place_changed ${name}`),
  );
  expect(describeEvents(await hostSocket.waitForEvents('message_updated')).at(-1)).toBe(
    'place_changed E',
  );
});

it("hides a blocked user's lines, and erases a deleted user's", async () => {
  const {host, attendee, otherAttendee, params} = await createTestChat(server);
  const fetchEvents = async user =>
    describeEvents((await user.fetchBody(endpoints.listMessages, {params})).items);

  await blockUser(attendee, otherAttendee);
  expect(await fetchEvents(attendee)).toEqual(['attendee_joined Ava']);
  expect(await fetchEvents(otherAttendee)).toEqual(['attendee_joined Omar']);

  await attendee.fetchBody(endpoints.deleteAccount);
  server.clock.advance((LIMITS.erasure.delayDays + 1) * DAY_MS);
  await runJob(server, 'erase-deleted-accounts');
  expect(await fetchEvents(host)).toEqual(['attendee_joined Omar']);
});

it('counts the unread messages of any reader like a linear scan', () => {
  const senderId = fc.constantFrom('a', 'b', 'c', 'd');
  fc.assert(
    fc.property(
      fc.array(senderId, {size: 'medium'}),
      fc.nat(100),
      fc.array(senderId, {maxLength: 3}),
      (senderIds, readPosition, excludedIds) => {
        const messages = senderIds.map((id, index) => [2 * index + 1, id]).reverse();
        const expected = messages.filter(
          ([sequenceNumber, id]) => sequenceNumber > readPosition && !excludedIds.includes(id),
        );
        expect(createUnreadCounter(messages)(readPosition, excludedIds)).toBe(expected.length);
      },
    ),
    {seed: 1},
  );
});
