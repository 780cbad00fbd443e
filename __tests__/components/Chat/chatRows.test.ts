import {buildChatRows} from '../../../src/components/Chat/chatRows';
import {isFollowingAfterScroll} from '../../../src/components/Chat/scrollPosition';

function createMessage(senderId, time, fields = {}) {
  return {
    id: `${senderId}-${time}`,
    clientId: time,
    messageType: 'user',
    senderId,
    sentAt: `2027-01-08T${time}Z`,
    ...fields,
  };
}

it('groups by sender, and splits at a 5-minute gap, a system line and local midnight', () => {
  const messages = [
    createMessage('tom', '02:40'),
    createMessage('tom', '02:41'),
    createMessage('tom', '02:50'),
    createMessage(null, '02:51', {messageType: 'system'}),
    createMessage('tom', '02:59'),
    createMessage('tom', '03:00'),
  ];

  const rows = buildChatRows(messages, [], 'ava', 'America/Montevideo');

  expect(rows.map(row => row.startsGroup)).toEqual([true, false, true, true, true, true]);
  expect(rows.map(row => row.endsGroup)).toEqual([false, true, true, true, true, true]);
  expect(rows.map(row => row.startsDay)).toEqual([true, false, false, false, false, true]);
});

it('retains the identity of each row that a new message does not change', () => {
  const messages = ['10:00', '10:01', '10:02'].map(time => createMessage('tom', time));
  const previousRows = buildChatRows(messages.slice(0, 2), [], 'ava', 'UTC');

  const rows = buildChatRows(messages, [], 'ava', 'UTC');

  expect(rows[0]).toBe(previousRows[0]);
  expect([previousRows[1].endsGroup, rows[1].endsGroup]).toEqual([true, false]);
});

it.each([
  ['ava', ['10:00']],
  ['tom', ['tom-10:00', '10:00']],
])(
  'merges a queued message with a stored one of the same clientId only for the same sender (%s)',
  (senderId, expectedRowIds) => {
    const rows = buildChatRows(
      [createMessage(senderId, '10:00')],
      [{clientId: '10:00', queuedAtMs: 0}],
      'ava',
      'UTC',
    );
    expect(rows.map(({id}) => id)).toEqual(expectedRowIds);
  },
);

it('collapses consecutive joins and leaves into one row, which keeps its identity', () => {
  const createEvent = (type, time) =>
    createMessage(null, time, {messageType: 'system', systemEvent: {type}});
  const messages = [
    createEvent('attendee_joined', '10:00'),
    createEvent('attendee_left', '10:01'),
    createMessage('tom', '10:02'),
    createEvent('attendee_joined', '10:03'),
  ];

  const rows = buildChatRows(messages, [], 'ava', 'UTC');

  expect(rows.map(row => row.attendanceEvents?.length)).toEqual([2, undefined, 1]);
  expect(buildChatRows(messages, [], 'ava', 'UTC')[0]).toBe(rows[0]);
});

it.each([
  ['a burst moves the end away', true, {offset: 500, contentHeight: 1500}, true],
  ['rows above are measured during a burst', true, {offset: 460, contentHeight: 1500}, true],
  ['the user scrolls up', true, {offset: 450}, false],
  ['the user scrolls down, short of the end', false, {offset: 600, contentHeight: 1500}, false],
  ['the user returns to the end', false, {offset: 470}, true],
])(
  'decides whether the list follows new messages when %s',
  (_case, wasFollowing, change, expected) => {
    const previous = {offset: 500, contentHeight: 1000, viewportHeight: 500};
    expect(isFollowingAfterScroll(wasFollowing, previous, {...previous, ...change})).toBe(expected);
  },
);
