import {spreadSends} from '../../src/realtime/spreadSends';
import {blockUser, createTestChat} from '../chat/chatFixture';
import {setUpTestServer, waitUntil} from '../support';
import {connectRecorder} from './SocketRecorder';

jest.mock('../../src/realtime/spreadSends');

const server = setUpTestServer();

it('emits no chat state that was read before its user blocked the sender', async () => {
  const {host, attendee, otherAttendee, plan, hostSocket} = await createTestChat(server);
  const recorder = await connectRecorder(attendee);
  const senderSocket = await connectRecorder(otherAttendee);
  let resumeSends: (() => void) | undefined;
  jest.mocked(spreadSends).mockImplementation(async (recipients, sendChunk) => {
    if (!resumeSends && recipients.includes(host.id))
      await new Promise<void>(resolve => (resumeSends = resolve));
    sendChunk([...recipients]);
  });

  await senderSocket.sendText(plan, 'Red coat');
  await waitUntil(() => resumeSends);
  await blockUser(attendee, otherAttendee);
  await recorder.waitForEvents('resync');
  resumeSends!();

  expect(JSON.stringify(await hostSocket.waitForEvents('chats_changed'))).toContain('Red coat');
  await recorder.flushEvents();
  expect(JSON.stringify(recorder.getPayloads('chats_changed'))).not.toContain('Red coat');
});
