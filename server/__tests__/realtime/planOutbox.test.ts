import {createBatchQueue} from '../../src/batchQueue';
import {createPlanOutbox} from '../../src/realtime/planOutbox';

const SOCKET_COUNT = 5000;

function createOutbox() {
  const sockets = Array.from({length: SOCKET_COUNT}, (_value, id) => ({id, data: {}}) as never);
  const emissions: {socketId: number; pins: unknown[]}[] = [];
  const io = {
    to: (socketIds: number[]) => ({
      emit: (_name, {pins}) => emissions.push(...socketIds.map(socketId => ({socketId, pins}))),
    }),
  };
  const outbox = createPlanOutbox({io, createQueue: createBatchQueue} as never);
  function addChange(pin: {id: string; version: number}, isUrgent: boolean) {
    const view = {pin} as never;
    for (const socket of sockets) outbox.add(socket, pin.id, view, isUrgent);
  }
  return {sockets, emissions, outbox, addChange};
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.useRealTimers());

/** A queue starts its next batch in an immediate, which the fake clock does not run. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
    await new Promise(resolve => setImmediate(resolve));
    jest.advanceTimersByTime(1);
  }
}

it('sends count changes to 1,000 sockets a second, with the latest state of each plan', async () => {
  const {emissions, addChange} = createOutbox();
  addChange({id: 'first', version: 1}, false);
  await advanceTime(1000);
  const firstCount = emissions.length;

  addChange({id: 'first', version: 2}, false);
  addChange({id: 'second', version: 1}, false);
  await advanceTime(5500);

  expect(firstCount).toBeGreaterThan(900);
  expect(firstCount).toBeLessThan(1100);
  const laterEmissions = emissions.slice(firstCount);
  expect(new Set(laterEmissions.map(({socketId}) => socketId)).size).toBe(SOCKET_COUNT);
  expect(laterEmissions).toHaveLength(SOCKET_COUNT);
  expect([...new Set(laterEmissions.map(({pins}) => JSON.stringify(pins)))]).toEqual([
    '[{"id":"first","version":2},{"id":"second","version":1}]',
  ]);
});

it('sends an urgent change to every socket within 1.5 seconds, behind any count changes', async () => {
  const {emissions, addChange} = createOutbox();
  addChange({id: 'joined', version: 1}, false);

  addChange({id: 'posted', version: 1}, true);
  await advanceTime(1500);

  expect(emissions.filter(({pins}) => pins.length === 2)).toHaveLength(SOCKET_COUNT);
});

it('omits a discarded change', () => {
  const {sockets, emissions, outbox, addChange} = createOutbox();
  addChange({id: 'discarded', version: 1}, false);
  addChange({id: 'kept', version: 1}, false);

  outbox.discard(sockets[0], 'discarded');
  outbox.discard(sockets[1]);
  outbox.send(sockets.slice(0, 2));

  expect(emissions).toEqual([{socketId: 0, pins: [{id: 'kept', version: 1}]}]);
});
