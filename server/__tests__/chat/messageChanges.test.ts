import {randomUUID} from 'node:crypto';
import {DAY_MS, endpoints, LIMITS, MINUTE_MS, REACTION_EMOJIS} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, runJob, setUpTestServer, waitUntil} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';
import {
  blockUser,
  createRange,
  createTestChat,
  fetchMessages,
  getMessageParams,
  getTexts,
} from './chatFixture';

const server = setUpTestServer();
const SECRET = 'At the hostel, red coat';
let host, attendee, otherAttendee, plan, hostSocket, attendeeSocket, params, message;

beforeEach(async () => {
  ({host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server));
  attendeeSocket = await connectRecorder(attendee, plan);
  message = await attendeeSocket.sendText(plan, SECRET);
});

function deleteMessage(user, target = message) {
  return user.call(endpoints.deleteMessage, {params: getMessageParams(target)});
}

function setReaction(user, emoji, target = message) {
  return user.call(endpoints.setReaction, {params: getMessageParams(target), body: {emoji}});
}

function pinMessage(user, messageId) {
  return user.call(endpoints.pinMessage, {params, body: {messageId}});
}

function sendReply(replyToMessageId = message.id) {
  return hostSocket.sendMessage({...params, text: 'Reply', replyToMessageId});
}

async function fetchNotifications(user) {
  return (await user.fetchBody(endpoints.listNotifications)).items;
}

describe('deletion', () => {
  it('is allowed to the sender and the host, repeatedly and in a read-only chat', async () => {
    const otherMessage = await attendeeSocket.sendText(plan, 'Other');
    await host.fetchBody(endpoints.cancelPlan, {params});

    expect((await deleteMessage(otherAttendee)).status).toBe(403);
    expect((await deleteMessage(await createTestUser(server))).status).toBe(403);
    expect(getTexts(await fetchMessages(host, params))).toContain(SECRET);
    for (const [user, target] of [
      [attendee, message],
      [attendee, message],
      [host, otherMessage],
    ])
      expect((await deleteMessage(user, target)).status).toBe(204);

    expect(await hostSocket.waitForEvents('message_updated', 2)).toMatchObject([
      {id: message.id, messageType: 'removed', text: null, changeNumber: 1},
      {id: otherMessage.id, messageType: 'removed', text: null, changeNumber: 2},
    ]);
  });

  it('returns 404 to the host for a join line and for a message of another chat', async () => {
    const [joinLine] = (await host.fetchBody(endpoints.listMessages, {params})).items;
    const otherChat = await createTestChat(server);

    expect((await deleteMessage(host, joinLine)).status).toBe(404);
    expect(
      (await deleteMessage(otherChat.host, {...message, planId: otherChat.plan.id})).status,
    ).toBe(404);
  });

  it('leaves the text in no quote, pin, chat list, notification or mail', async () => {
    await sendReply();
    await pinMessage(host, message.id);
    const lastMessage = await attendeeSocket.sendText(plan, SECRET);
    await waitUntil(() =>
      server.database
        .selectFrom('notifications')
        .select('id')
        .where('userId', '=', otherAttendee.id)
        .where('messageSequenceNumber', '=', lastMessage.sequenceNumber)
        .executeTakeFirst(),
    );
    const fetchViews = async () =>
      (
        await Promise.all([
          otherAttendee.fetchBody(endpoints.listMessages, {params}),
          otherAttendee.fetchBody(endpoints.getPlan, {params}),
          otherAttendee.fetchBody(endpoints.listChats),
          otherAttendee.fetchBody(endpoints.listNotifications),
        ])
      ).map(body => JSON.stringify(body).includes(SECRET));
    expect(await fetchViews()).toEqual([true, true, true, true]);

    await deleteMessage(attendee);
    await deleteMessage(attendee, lastMessage);

    expect(await fetchViews()).toEqual([false, false, false, false]);
    const sendMail = jest.spyOn(server.context.mailer, 'sendMail');
    await host.fetchBody(endpoints.updatePlan, {
      params,
      body: {startAt: server.clock.getTimestamp(40 * MINUTE_MS)},
    });
    server.clock.advance(3 * MINUTE_MS);
    await runJob(server, 'send-notification-mail');
    const mails = sendMail.mock.calls
      .map(call => JSON.stringify(call))
      .filter(mail => mail.includes(otherAttendee.email));
    expect(mails).not.toEqual([]);
    expect(mails.join()).not.toContain(SECRET);
  });

  it('reaches an attendee outside the room, and leaves historyVersion unchanged', async () => {
    const idleSocket = await connectRecorder(otherAttendee);
    const {historyVersion} = await host.fetchBody(endpoints.listMessages, {params});

    await setReaction(host, '👍');
    await deleteMessage(attendee);

    expect(await idleSocket.waitForEvents('message_updated')).toMatchObject([
      {messageType: 'removed', reactions: []},
    ]);
    expect((await host.fetchBody(endpoints.listChats)).items).toMatchObject([
      {historyVersion, unreadCount: 0, lastRemovalChangeNumber: 2},
    ]);
  });

  it("retains the content for a report and the sender's export, and erases it after 14 days", async () => {
    const photoAck = await attendeeSocket.sendMessage({
      ...params,
      photoUrl: await uploadTestPhoto(attendee),
    });
    const [, {photoUrl}] = await fetchMessages(host, params);
    await deleteMessage(attendee);
    await deleteMessage(attendee, photoAck.message);
    const fetchExport = async user => JSON.stringify(await user.fetchBody(endpoints.exportAccount));
    const countPhotos = async () =>
      (
        await server.database
          .selectFrom('media')
          .select('id')
          .where('ownerId', '=', attendee.id)
          .execute()
      ).length;

    await host.fetchBody(endpoints.createReport, {
      body: {targetType: 'message', targetId: message.id, reason: 'Spam'},
    });
    const moderator = await createTestUser(server, {isModerator: true});
    expect(JSON.stringify(await moderator.fetchBody(endpoints.listReports))).toContain(SECRET);
    expect((await server.guest.sendRequest('GET', photoUrl)).status).toBe(404);

    server.clock.advance(LIMITS.deletedMessageRetentionDays * DAY_MS - 1);
    await runJob(server, 'erase-deleted-messages');
    await runJob(server, 'erase-unreferenced-media');
    expect(await fetchExport(attendee)).toContain(SECRET);
    expect(await countPhotos()).toBe(1);

    server.clock.advance(1);
    await runJob(server, 'erase-deleted-messages');
    expect(await fetchExport(attendee)).not.toContain(SECRET);
    expect(await countPhotos()).toBe(0);
  });
});

describe('replies', () => {
  it('quote the message for each viewer, except one from whom a block hides it', async () => {
    const blockerSocket = await connectRecorder(otherAttendee, plan);
    await blockUser(otherAttendee, attendee);

    const {message: reply} = await sendReply();

    expect(reply.replyTo).toEqual({
      id: message.id,
      sequenceNumber: message.sequenceNumber,
      sender: message.sender,
      text: SECRET,
      hasPhoto: false,
    });
    const hiddenQuote = {
      id: message.id,
      sequenceNumber: null,
      sender: null,
      text: null,
      hasPhoto: false,
    };
    expect(await blockerSocket.waitForEvents('message')).toEqual([
      {...reply, replyTo: hiddenQuote},
    ]);
    expect(await fetchMessages(otherAttendee, params)).toEqual([{...reply, replyTo: hiddenQuote}]);
    expect((await attendeeSocket.waitForEvents('message', 2))[1]).toEqual(reply);
  });

  it('accept a deleted message, and reject a missing one and one of another chat', async () => {
    const otherChat = await createTestChat(server);
    const foreignMessage = await otherChat.hostSocket.sendText(otherChat.plan, 'Foreign');
    await deleteMessage(attendee);

    expect(await sendReply()).toMatchObject({
      message: {replyTo: {id: message.id, sender: null, text: null}},
    });
    for (const id of [randomUUID(), foreignMessage.id])
      expect((await sendReply(id)).error.fields).toHaveProperty('replyToMessageId');
  });
});

describe('reactions', () => {
  it('keep one per user, and mark it for that viewer alone', async () => {
    await setReaction(host, '😂');
    await Promise.all([
      setReaction(host, '❤️'),
      setReaction(otherAttendee, '❤️'),
      setReaction(attendee, '👍'),
    ]);
    await attendee.fetchBody(endpoints.removeReaction, {params: getMessageParams(message)});

    for (const [user, socket, isOwn] of [
      [host, hostSocket, true],
      [attendee, attendeeSocket, false],
    ]) {
      const event = await waitUntil(() =>
        socket.getPayloads('message_updated').find(({changeNumber}) => changeNumber === 5),
      );
      expect(event.reactions).toEqual([{emoji: '❤️', count: 2, isOwn}]);
      expect(await fetchMessages(user, params)).toEqual([event]);
    }
  });

  it('coalesce in a loop, end on the last state, and reach nobody outside the room', async () => {
    const idleSocket = await connectRecorder(otherAttendee);
    const emojis = createRange(1, 60).map(index => REACTION_EMOJIS[index % REACTION_EMOJIS.length]);

    await Promise.all(emojis.map(emoji => setReaction(attendee, emoji)));

    const [expectedMessage] = await fetchMessages(host, params);
    const getUpdates = () => hostSocket.getPayloads('message_updated');
    await waitUntil(() => getUpdates().at(-1)?.changeNumber === expectedMessage.changeNumber);
    expect(getUpdates().at(-1)).toEqual(expectedMessage);
    expect(getUpdates().length).toBeLessThan(expectedMessage.changeNumber);
    expect(idleSocket.getPayloads('message_updated')).toEqual([]);
  });

  it('take no change number when repeated', async () => {
    await setReaction(host, '👍');
    await setReaction(host, '👍');
    await attendee.fetchBody(endpoints.removeReaction, {params: getMessageParams(message)});

    expect(await fetchMessages(host, params)).toMatchObject([{changeNumber: 1}]);
  });

  it('reject another emoji, a hidden or deleted message, and a read-only chat', async () => {
    const ownMessage = await hostSocket.sendText(plan, 'Own');
    expect((await setReaction(host, '🍕')).status).toBe(400);
    await blockUser(attendee, otherAttendee);
    expect((await setReaction(otherAttendee, '👍')).status).toBe(404);
    await deleteMessage(attendee);
    expect((await setReaction(host, '👍')).status).toBe(404);
    await host.fetchBody(endpoints.cancelPlan, {params});
    expect((await setReaction(host, '👍', ownMessage)).error.code).toBe('CHAT_READ_ONLY');
  });
});

it('pages through the changes after afterChangeNumber', async () => {
  const messages = await Promise.all(
    createRange(1, 4).map(index => hostSocket.sendText(plan, String(index))),
  );
  for (const index of [0, 3, 2, 1, 3])
    await setReaction(index === 3 ? host : attendee, '👍', messages[index]);
  await deleteMessage(host, messages[3]);
  const fetchPage = afterChangeNumber =>
    host.fetchBody(endpoints.listMessages, {
      params,
      query: {afterSequenceNumber: messages[3].sequenceNumber, afterChangeNumber, limit: 2},
    });

  const firstPage = await fetchPage(1);

  expect(firstPage).toMatchObject({
    items: [],
    changedItems: [{text: '3'}, {text: '2'}],
    hasMore: true,
  });
  expect(await fetchPage(firstPage.changeNumber)).toMatchObject({
    changedItems: [{messageType: 'removed'}],
    hasMore: false,
    changeNumber: 5,
  });
});

describe('the pinned message', () => {
  it('is set by the host alone, and shown only to attendees who can read it', async () => {
    await blockUser(attendee, otherAttendee);

    expect((await pinMessage(attendee, message.id)).error.code).toBe('NOT_HOST');
    expect((await pinMessage(host, randomUUID())).status).toBe(404);
    expect((await pinMessage(host, message.id)).body.pinnedMessage).toEqual(message);

    for (const [user, expected] of [
      [attendee, message],
      [otherAttendee, null],
      [await createTestUser(server), null],
    ])
      expect((await user.fetchBody(endpoints.getPlan, {params})).pinnedMessage).toEqual(expected);
    expect(await fetchNotifications(otherAttendee)).toEqual([]);
    expect((await pinMessage(host, null)).body.pinnedMessage).toBeNull();
  });

  it('leaves one notification after a pin and unpin loop', async () => {
    for (const index of createRange(1, 9)) await pinMessage(host, index % 2 ? message.id : null);

    expect(await fetchNotifications(otherAttendee)).toMatchObject([{type: 'message_pinned'}]);
  });
});
