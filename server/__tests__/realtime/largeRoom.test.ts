import {once} from 'node:events';
import {endpoints, type Message} from '@nowish/contract';
import {openSocket} from '../../../dev/api/openSocket';
import {LARGE_ROOM_SOCKET_COUNT} from '../../src/realtime/chatEvents';
import {
  blockUser,
  createRange,
  createTestChat,
  getMessageParams,
  getTexts,
} from '../chat/chatFixture';
import {createTestUsers, setUpTestServer, waitUntil, type TestUser} from '../support';
import {connectRecorder, SocketRecorder} from './SocketRecorder';

const server = setUpTestServer();
const TEXTS = createRange(1, 30).map(String);

async function connectBatchRecorder(user: TestUser, params: {planId: string}) {
  const auth = {token: await user.getAccessToken(), acceptsMessageBatches: true};
  const recorder = new SocketRecorder(openSocket(server.url, server.certificate.ca, auth));
  await once(recorder.socket as never, 'connect');
  await recorder.emitEvent('join_room', params);
  return recorder;
}

function getMessages({events}: SocketRecorder) {
  return events.flatMap(({name, payload}) =>
    /^messages?$/.test(name) ? payload : [],
  ) as Message[];
}

it('batches messages in order for the sockets that accept it, without a blocked sender, and before an update', async () => {
  const {host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
  await blockUser(attendee, otherAttendee);
  for (const user of await createTestUsers(server, 4)) {
    await user.fetchBody(endpoints.joinPlan, {params});
    for (let count = 0; count <= LARGE_ROOM_SOCKET_COUNT / 4; count++)
      await connectRecorder(user, plan);
  }
  const blockedRecorder = await connectRecorder(otherAttendee);
  const batchRecorder = await connectBatchRecorder(host, params);
  const blockerRecorder = await connectBatchRecorder(attendee, params);
  const getUserTexts = (recorder: SocketRecorder) =>
    getTexts(getMessages(recorder).filter(({messageType}) => messageType === 'user'));

  await Promise.all([
    ...TEXTS.map(text => hostSocket.sendText(plan, text)),
    blockedRecorder.sendText(plan, 'Blocked'),
  ]);
  const lastMessage = await hostSocket.sendText(plan, 'Last');
  await host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(lastMessage)});

  for (const recorder of [hostSocket, batchRecorder, blockerRecorder]) {
    await recorder.waitForEvents('message_updated');
    const updateIndex = recorder.events.findIndex(({name}) => name === 'message_updated');
    await waitUntil(() => getMessages(recorder).at(-1)?.id === lastMessage.id);
    expect(recorder.events.findLastIndex(({name}) => /^messages?$/.test(name))).toBeLessThan(
      updateIndex,
    );
  }
  expect(getUserTexts(blockerRecorder).slice(0, TEXTS.length)).toEqual(TEXTS);
  expect(getUserTexts(blockerRecorder)).not.toContain('Blocked');
  expect(getUserTexts(batchRecorder)).toContain('Blocked');
  expect(getUserTexts(batchRecorder)).toEqual(getUserTexts(hostSocket));
  expect(batchRecorder.getPayloads('messages')).not.toEqual([]);
  expect(hostSocket.getPayloads('messages')).toEqual([]);
});
