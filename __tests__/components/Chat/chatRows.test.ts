import {buildChatRows} from '../../../src/components/Chat/chatRows';
import {findMessageLinks} from '../../../src/components/Chat/messageLinks';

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

it('links web and email addresses but no other scheme', () => {
  const links = findMessageLinks(
    'See example.com/menu, a@example.org, file:///etc/hosts or intent://x',
  );
  expect(links.map(({href}) => href)).toEqual(['https://example.com/menu', 'mailto:a@example.org']);
});
