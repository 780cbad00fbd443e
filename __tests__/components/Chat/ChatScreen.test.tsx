import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {flushUpdates, renderApp, selectSheetOption} from '../../support/renderApp';
import UserMessage from '../../../src/components/Chat/UserMessage';
import ApiClient from '../../../src/services/ApiClient';
import ApiError from '../../../src/services/ApiError';
import SocketClient from '../../../src/services/SocketClient';
import {
  createMessage,
  createMessagePage,
  createResponses,
  CURRENT_USER,
  HOST,
  NOW_MS,
  PLAN,
} from '../../support/fixtures';

jest.mock('../../../src/components/Chat/UserMessage', () =>
  jest.fn(jest.requireActual('../../../src/components/Chat/UserMessage').default),
);

const CHAT_ROUTE = {name: 'Chat', params: {planId: PLAN.id}};

function createChatsChange(lastMessage) {
  const [{plan, ...state}] = createResponses(CURRENT_USER, PLAN).listChats.items;
  return {planIds: [PLAN.id], chats: [{...state, lastMessage}]};
}

function renderChat(messages, {page = {}, plan = PLAN, responses = {}} = {}) {
  const listMessages = {
    ...createMessagePage(messages),
    lastReadSequenceNumber: messages.length,
    ...page,
  };
  const listChats = {items: [{...createChatsChange(null).chats[0], plan}], nextCursor: null};
  return renderApp(CHAT_ROUTE, {plan, responses: {listMessages, listChats, ...responses}});
}

async function openOptions(text) {
  fireEvent(screen.getByText(text), 'accessibilityAction', {
    nativeEvent: {actionName: 'longpress'},
  });
  await flushUpdates();
}

function createAttendanceMessage(sequenceNumber, type, user) {
  return createMessage(sequenceNumber, {
    messageType: 'system',
    senderId: null,
    sender: null,
    text: null,
    systemEvent: {type, params: {user}},
  });
}

function countRenderedRows() {
  return new Set(UserMessage.mock.calls.map(([{id}]) => id)).size;
}

it.each([6, 50])('renders at most 3 rows when a message is added to %d', async messageCount => {
  const messages = Array.from({length: messageCount}, (_, index) => createMessage(index + 1));
  const {emitServerEvent} = await renderChat(messages);
  expect(countRenderedRows()).toBeGreaterThan(3);
  UserMessage.mockClear();

  await emitServerEvent('message', createMessage(messageCount + 1, {text: 'On my way'}));
  await emitServerEvent('chats_changed', createChatsChange(createMessage(messageCount + 1)));

  expect(UserMessage.mock.calls.map(([{entry}]) => entry.text)).toContain('On my way');
  expect(countRenderedRows()).toBeLessThanOrEqual(3);
});

it('saves no read position on a return to a chat that has no new message', async () => {
  const {requestNames} = await renderApp(CHAT_ROUTE);

  for (const label of [/^Open photo/, 'Close']) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
  }
  await flushUpdates();

  expect(requestNames.filter(name => name === 'updateChat')).toHaveLength(1);
});

it.each([
  ['an own message', PLAN, CURRENT_USER.id, ['Reply', 'Copy', 'Delete']],
  [
    "another user's message",
    {...PLAN, hostId: HOST.id},
    HOST.id,
    ['Reply', 'Copy', 'Report message'],
  ],
  [
    'a message in a hosted plan',
    {...PLAN, hostId: CURRENT_USER.id},
    HOST.id,
    ['Reply', 'Copy', 'Pin and notify everyone', 'Delete', 'Report message'],
  ],
  [
    'an own message in a read-only chat',
    {...PLAN, cancelledAt: PLAN.createdAt},
    CURRENT_USER.id,
    ['Copy', 'Delete'],
  ],
])('offers a screen reader the actions of %s', async (_case, plan, senderId, expectedLabels) => {
  await renderChat([createMessage(1, {senderId})], {plan});

  await openOptions('Message 1');

  const labels = screen
    .getAllByText(/^(Reply|Copy|Pin and.*|Delete|Report message)$/)
    .map(({children}) => children[0]);
  expect(labels).toEqual(expectedLabels);
  expect(screen.queryAllByLabelText(/^React with/)).toHaveLength(plan.cancelledAt ? 0 : 6);
});

it('shows a reaction at once, and undoes it with a notice when it fails', async () => {
  await renderChat([createMessage(1, {reactions: [{emoji: '👍', count: 1, isOwn: false}]})]);
  let rejectRequest;
  jest
    .mocked(ApiClient.prototype.request)
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)));

  fireEvent.press(screen.getByText('👍 1'));
  expect(screen.getByRole('checkbox', {name: '👍 2 reactions'})).toBeChecked();

  rejectRequest(new ApiError({code: 'CHAT_READ_ONLY', message: 'This chat is read-only'}));
  await flushUpdates();
  expect(screen.getByRole('checkbox', {name: '👍 1 reaction'})).not.toBeChecked();
  expect(screen.getByText('Your reaction wasn’t saved. This chat is read-only')).toBeOnTheScreen();
});

it('reports no failure for a reaction whose event arrived and whose response was lost', async () => {
  const message = createMessage(1, {reactions: [{emoji: '👍', count: 1, isOwn: false}]});
  const {emitServerEvent} = await renderChat([message]);
  let rejectRequest;
  jest
    .mocked(ApiClient.prototype.request)
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)));
  fireEvent.press(screen.getByText('👍 1'));

  const reactions = [{emoji: '👍', count: 2, isOwn: true}];
  await emitServerEvent('message_updated', {...message, changeNumber: 1, reactions});
  rejectRequest(new ApiError({code: 'SERVICE_UNAVAILABLE', message: 'Try again'}));
  await flushUpdates();

  expect(screen.getByRole('checkbox', {name: '👍 2 reactions'})).toBeChecked();
  expect(screen.queryByText(/wasn’t saved/)).toBeNull();
});

it('says who can read, collapses joins, isolates a right-to-left name, and saves no read position for joins', async () => {
  const createUser = (index, displayName) => ({
    id: createMessage(100 + index).id,
    displayName,
    photoUrl: null,
  });
  const users = [
    {...createUser(0, 'Viewer'), id: CURRENT_USER.id},
    ...['נועה כהן', 'Tom', 'Leo', 'Rick'].map((name, index) => createUser(index, name)),
  ];
  const {emitServerEvent, requestNames} = await renderChat([]);
  requestNames.length = 0;

  for (const [index, user] of users.entries())
    await emitServerEvent('message', createAttendanceMessage(index + 1, 'attendee_joined', user));
  await emitServerEvent('message', createAttendanceMessage(6, 'attendee_left', users[4]));
  await flushUpdates();

  expect(screen.getByText('Anyone who joins can read the whole chat')).toBeOnTheScreen();
  expect(screen.getByText('Rick joined and left')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('You, \u200e\u2068נועה כהן\u2069 and 2 others joined'));
  expect(screen.getByText(/Tom and Leo joined$/)).toBeOnTheScreen();
  expect(requestNames).toEqual([]);
});

it('shows an arrival status once, in the row above the chat', async () => {
  const plan = {
    ...PLAN,
    startAt: new Date(NOW_MS).toISOString(),
    arrivalStatuses: {[HOST.id]: 'running_late'},
  };

  await renderChat([createMessage(1)], {plan});

  expect(within(screen.getByLabelText('Arrivals')).getByText('Running late')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Messages')).queryByText(/Running late/)).toBeNull();
});

it.each([
  ['is in another excerpt', 100],
  ['is already loaded', 502],
])('shows the second of two quoted messages that %s', async (_, secondNumber) => {
  const createReply = (sequenceNumber, quotedNumber) => {
    const {id, sender} = createMessage(quotedNumber);
    const text = `Quote ${quotedNumber}`;
    return createMessage(sequenceNumber, {
      replyTo: {id, sequenceNumber: quotedNumber, sender, text, hasPhoto: false},
    });
  };
  const createPage = items => ({
    ...createMessagePage(items),
    hasMore: true,
    latestSequenceNumber: 503,
    lastReadSequenceNumber: 503,
  });
  const latestMessages = [
    createMessage(501),
    createReply(502, 300),
    createReply(503, secondNumber),
  ];
  const listMessages = ({afterSequenceNumber, beforeSequenceNumber}) => {
    if (!afterSequenceNumber && !beforeSequenceNumber) return createPage(latestMessages);
    if ([80, 280].includes(afterSequenceNumber))
      return createPage([createMessage(afterSequenceNumber + 20)]);
    throw new ApiError({code: 'NOT_FOUND', message: 'No adjacent page'});
  };
  await renderChat([], {responses: {listMessages}});

  fireEvent.press(screen.getByText('Quote 300'));
  fireEvent.press(screen.getByText(`Quote ${secondNumber}`));
  await flushUpdates();

  expect(screen.getByText(`Message ${secondNumber}`)).toBeOnTheScreen();
});

it('omits an erased place name from the header', async () => {
  const plan = {...PLAN, cancelledAt: PLAN.createdAt, place: {...PLAN.place, name: ''}};

  await renderChat([], {plan});

  expect(screen.getByText(`Cancelled · ${PLAN.goingCount} going`)).toBeOnTheScreen();
});

it('shows the draft of a cancelled chat as an unsent message', async () => {
  const {emitServerEvent} = await renderChat([]);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

  const plan = {...PLAN, version: PLAN.version + 1, cancelledAt: PLAN.createdAt};
  await emitServerEvent('rsvp_changed', {planId: PLAN.id, plan});

  await openOptions('Half a thought');
  expect(screen.getByText('Copy')).toBeOnTheScreen();
});

it('shows in Chats that a message is waiting, and lists it after a removal', async () => {
  const {emitServerEvent} = await renderApp({name: 'Chats'});
  fireEvent.press(screen.getByText(PLAN.pitch));
  await flushUpdates();
  jest.mocked(SocketClient.prototype.emit).mockReturnValueOnce(new Promise(() => {}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the bus');
  fireEvent.press(screen.getByLabelText('Send'));
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await flushUpdates();
  expect(screen.getByText('1 message waiting to send')).toBeOnTheScreen();

  await emitServerEvent('rsvp_changed', {planId: PLAN.id, plan: null});
  await openOptions('On the bus');
  await selectSheetOption('Delete');

  expect(screen.queryByText('Unsent messages')).toBeNull();
});

it('shows a draft in Chats', async () => {
  await renderApp({name: 'Chats'});
  fireEvent.press(screen.getByText(PLAN.pitch));
  await flushUpdates();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await flushUpdates();

  expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
});

it('enlarges a message of up to three emoji', async () => {
  const texts = ['👍🏽🇺🇾👩‍❤️‍👩', '😂😂😂😂', 'Yes 👍', '12'];

  await renderChat(texts.map((text, index) => createMessage(index + 1, {text})));

  expect(screen.getByText(texts[0])).toHaveStyle({fontSize: 32});
  for (const text of texts.slice(1)) expect(screen.getByText(text)).not.toHaveStyle({fontSize: 32});
});

it('loads a photo again after a failure', async () => {
  await renderApp(CHAT_ROUTE);
  const findImages = () =>
    within(screen.getByLabelText(/^Open photo/)).UNSAFE_queryAllByType(Image);

  fireEvent(findImages()[0], 'error');
  expect(findImages()).toHaveLength(0);

  await flushUpdates();
  expect(findImages()).toHaveLength(1);
});

it('marks a rejected message "Not sent" with the reason, and offers Copy and Delete', async () => {
  await renderApp(CHAT_ROUTE);
  const error = new ApiError({code: 'CHAT_READ_ONLY', message: 'This chat is read-only'});
  jest.mocked(SocketClient.prototype.emit).mockRejectedValueOnce(error);
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the bus');
  fireEvent.press(screen.getByLabelText('Send'));
  await flushUpdates();

  fireEvent.press(screen.getByText('Not sent: This chat is read-only'));
  await flushUpdates();
  expect(screen.getByText('Copy')).toBeOnTheScreen();
  await selectSheetOption('Delete');

  expect(screen.queryByText('On the bus')).toBeNull();
});

it('clears the composer and shows the bubble in the same render', async () => {
  await renderApp(CHAT_ROUTE);
  jest.mocked(SocketClient.prototype.emit).mockReturnValueOnce(new Promise(() => {}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the bus');

  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByText('On the bus')).toBeOnTheScreen();
});

it('sends each of two messages from one task once, in order', async () => {
  await renderApp(CHAT_ROUTE);
  const emit = jest.mocked(SocketClient.prototype.emit).mockClear();
  const texts = ['On the bus', 'Five minutes'];

  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    fireEvent.press(screen.getByLabelText('Send'));
  }
  await flushUpdates();

  expect(emit.mock.calls).toMatchObject(texts.map(text => ['message', {text}]));
});

it('updates a covered chat list only on the return to it', async () => {
  const {emitServerEvent} = await renderApp({name: 'Chats'});
  const preview = 'Ava T: On my way';
  fireEvent.press(screen.getByText(PLAN.pitch));
  await flushUpdates();

  await emitServerEvent('chats_changed', createChatsChange(createMessage(6, {text: 'On my way'})));
  expect(screen.queryByText(preview, {includeHiddenElements: true})).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await flushUpdates();
  expect(screen.getByText(preview)).toBeOnTheScreen();
});
