import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import pg from 'pg';
import {runTransaction} from '../../src/db/transaction';
import {publishUserEvent} from '../../src/events/publishEvent';
import {insertCheckpoint, readEventLog} from '../../src/realtime/eventLog';
import {createTestUser, setUpTestServer, waitUntil} from '../support';
import {connectRecorder} from './SocketRecorder';

const WRITER_COUNT = 3;
let reader: pg.Client;
let writers: pg.Client[];

// Registered first, so that the clients end before their database is dropped.
afterAll(() => Promise.all([reader, ...writers].map(client => client.end())));
const server = setUpTestServer();

beforeAll(async () => {
  [reader, ...writers] = Array.from(
    {length: WRITER_COUNT + 1},
    () => new pg.Client(server.environment.DATABASE_URL),
  );
  await Promise.all([reader, ...writers].map(client => client.connect()));
});

it('returns each committed event once, in any interleaving of transactions and reads', async () => {
  const step = fc.tuple(
    fc.constantFrom('publish', 'publish', 'commit', 'rollback', 'read'),
    fc.nat(WRITER_COUNT - 1),
  );
  const property = fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 40}), async steps => {
    let position = await insertCheckpoint(reader);
    const uncommittedNumbers: number[][] = writers.map(() => []);
    const unreadNumbers: number[] = [];
    const actualPages = [];
    const expectedPages = [];
    const finalSteps = [...writers.map((_writer, index) => ['commit', index]), ['read', 0]];

    for (const [number, [action, index]] of [...steps, ...finalSteps].entries()) {
      if (action === 'read') {
        const page = await readEventLog(reader, position);
        const expectedNumbers = unreadNumbers.splice(0).sort((first, second) => first - second);
        expectedPages.push(expectedNumbers.map(expected => ({number: expected})));
        actualPages.push(page.events);
        position = page.position;
      } else if (action === 'publish') {
        if (uncommittedNumbers[index].push(number) === 1) await writers[index].query('begin');
        await writers[index].query('select publish_event($1), publish_event($1)', [{number}]);
      } else if (uncommittedNumbers[index].length > 0) {
        await writers[index].query(action);
        const numbers = uncommittedNumbers[index].splice(0);
        if (action === 'commit') unreadNumbers.push(...numbers);
      }
    }
    expect(actualPages).toEqual(expectedPages);
  });

  await fc.assert(property, {seed: 1, numRuns: 30});
});

it('delivers the event of a publisher that sends no notification', async () => {
  const user = await createTestUser(server);
  const recorder = await connectRecorder(user);
  const payload = {groupId: randomUUID()};

  await reader.query('select publish_event($1)', [
    {type: 'user_event', userIds: [user.id], name: 'group_changed', payload},
  ]);

  expect(await recorder.waitForEvents('group_changed')).toEqual([payload]);
});

it('notifies other instances after its own commit, of an event of any size', async () => {
  const user = await createTestUser(server);
  const recorder = await connectRecorder(user);
  const handleNotification = jest.fn();
  await reader.on('notification', handleNotification).query('listen nowish_events');
  const userIds = [...Array.from({length: 1000}, () => randomUUID()), user.id];

  await runTransaction(server.database, transaction =>
    publishUserEvent(transaction, userIds, 'group_changed', {groupId: randomUUID()}),
  );

  await waitUntil(() => handleNotification.mock.calls.length > 0);
  expect(await recorder.waitForEvents('group_changed')).toHaveLength(1);
});
