import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushUpdates, renderApp, selectSheetOption} from '../../support/renderApp';
import UserMessage from '../../../src/components/Chat/UserMessage';
import ApiError from '../../../src/services/ApiError';
import SocketClient from '../../../src/services/SocketClient';
import {
  createMessage,
  createMessagePage,
  createResponses,
  CURRENT_USER,
  PLAN,
} from '../../support/fixtures';

jest.mock('../../../src/components/Chat/UserMessage', () =>
  jest.fn(jest.requireActual('../../../src/components/Chat/UserMessage').default),
);

const CHAT_ROUTE = {name: 'Chat', params: {planId: PLAN.id}};

function countRenderedRows() {
  return new Set(UserMessage.mock.calls.map(([{id}]) => id)).size;
}

it.each([6, 50])('renders at most 3 rows when a message is added to %d', async messageCount => {
  const messages = Array.from({length: messageCount}, (_, index) => createMessage(index + 1));
  const {emitServerEvent} = await renderApp(CHAT_ROUTE, {
    responses: {listMessages: createMessagePage(messages)},
  });
  expect(countRenderedRows()).toBeGreaterThan(3);
  UserMessage.mockClear();

  await emitServerEvent('message', createMessage(messageCount + 1, {text: 'On my way'}));
  await emitServerEvent('chats_changed', {planIds: [PLAN.id]});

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

it('opens no empty options sheet for an own photo without text', async () => {
  await renderApp(CHAT_ROUTE);

  fireEvent(screen.getByLabelText(/^Open photo/), 'longPress');
  expect(screen.queryByLabelText('Close')).toBeNull();

  fireEvent(screen.getByText('The menu is at example.com'), 'longPress');
  await flushUpdates();
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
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

it('clears the composer before it renders the sent message', async () => {
  await renderApp(CHAT_ROUTE);
  jest.mocked(SocketClient.prototype.emit).mockReturnValueOnce(new Promise(() => {}));
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the bus');

  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.queryByText('On the bus')).toBeNull();

  await flushUpdates();
  expect(screen.getByText('On the bus')).toBeOnTheScreen();
});

it('sends without a timer when the app enters the background directly after Send', async () => {
  const {platform} = await renderApp(CHAT_ROUTE);
  const emit = jest.mocked(SocketClient.prototype.emit).mockClear();
  fireEvent.changeText(screen.getByLabelText('Message'), 'On the bus');

  fireEvent.press(screen.getByLabelText('Send'));
  await act(async () => platform.device.setState({isForeground: false}));

  expect(emit.mock.calls).toMatchObject([['message', {text: 'On the bus'}]]);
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
  const {listChats} = createResponses(CURRENT_USER, PLAN);
  const {emitServerEvent} = await renderApp({name: 'Chats'}, {responses: {listChats}});
  const preview = 'Ava T: On my way';
  fireEvent.press(screen.getByText(PLAN.pitch));
  await flushUpdates();

  listChats.items[0].lastMessage = createMessage(6, {text: 'On my way'});
  await emitServerEvent('chats_changed', {planIds: [PLAN.id]});
  expect(screen.queryByText(preview, {includeHiddenElements: true})).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await flushUpdates();
  expect(screen.getByText(preview)).toBeOnTheScreen();
});
