import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints} from '@nowish/contract';
import {MAX_IMMEDIATE_READER_COUNT} from '../../src/realtime/chatStateDelivery';
import {spreadSends} from '../../src/realtime/spreadSends';
import {blockUser, createTestChat, removeAttendee} from '../chat/chatFixture';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  startTestInstance,
  waitUntil,
  type TestUser,
} from '../support';
import {connectRecorder, type SocketRecorder} from './SocketRecorder';

jest.mock('../../src/realtime/spreadSends');

const server = setUpTestServer();

let members: TestUser[];

beforeAll(async () => {
  members = await createTestUsers(server, MAX_IMMEDIATE_READER_COUNT + 1);
}, 120_000);

async function createLargeChat() {
  const chat = await createTestChat(server);
  for (const member of members) await member.fetchBody(endpoints.joinPlan, {params: chat.params});
  return chat;
}

function getLastTexts(recorder: SocketRecorder) {
  return recorder
    .getPayloads('chats_changed')
    .flatMap(({chats}) => chats)
    .flatMap(({lastMessage}) => lastMessage?.text ?? []);
}

it('sends the state of a large chat in a paced fan-out that delays no other chat, and reads access when it sends', async () => {
  let startFanOut = () => {};
  const fanOutStart = new Promise<void>(resolve => (startFanOut = resolve));
  jest.mocked(spreadSends).mockImplementation(async (recipients, sendChunk, {maxDurationMs}) => {
    if (maxDurationMs && recipients.length > MAX_IMMEDIATE_READER_COUNT) await fanOutStart;
    sendChunk([...recipients]);
  });
  const {host, attendee, otherAttendee, plan, hostSocket} = await createLargeChat();
  const [senderRecorder, ...memberRecorders] = await Promise.all(
    members.map(member => connectRecorder(member)),
  );
  const removedRecorder = await connectRecorder(attendee);
  const blockerRecorder = await connectRecorder(otherAttendee);

  await senderRecorder.sendText(plan, 'First');
  await senderRecorder.sendText(plan, 'Second');
  await hostSocket.sendText(await createTestPlan(host), 'Small chat');
  await waitUntil(() => getLastTexts(hostSocket).length > 0);
  expect(getLastTexts(hostSocket)).toEqual(['Small chat']);
  await removeAttendee(host, plan, attendee);
  await blockUser(otherAttendee, members[0]);
  startFanOut();

  await waitUntil(() => memberRecorders.every(recorder => getLastTexts(recorder).length > 0));
  for (const recorder of memberRecorders)
    expect(recorder.getPayloads('chats_changed').at(-1)?.chats).toMatchObject([
      {planId: plan.id, unreadCount: 2, lastMessage: {text: 'Second'}},
    ]);
  for (const recorder of [removedRecorder, blockerRecorder]) {
    await recorder.flushEvents();
    expect(getLastTexts(recorder)).toEqual([]);
  }
}, 120_000);

it('finishes the paced fan-outs of states and notifications before it announces a restart', async () => {
  jest.mocked(spreadSends).mockImplementation(async (recipients, sendChunk, {maxDurationMs}) => {
    if (maxDurationMs) await sleep(500);
    sendChunk([...recipients]);
  });
  const {plan, hostSocket} = await createLargeChat();
  const instance = await startTestInstance(server);
  const recorders = await Promise.all(
    members.map(member => connectRecorder(member.createDevice(instance))),
  );
  await hostSocket.sendText(plan, 'Last');
  await waitUntil(() =>
    server.database
      .selectFrom('notifications')
      .select('id')
      .where('planId', '=', plan.id)
      .where('type', '=', 'chat_message')
      .executeTakeFirst(),
  );

  await instance.close();

  for (const recorder of recorders) {
    await recorder.waitForEvents('restarting');
    expect(getLastTexts(recorder)).toEqual(['Last']);
    expect(recorder.getPayloads('notification')).toMatchObject([{planId: plan.id}]);
  }
}, 120_000);
