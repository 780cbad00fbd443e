import {EventEmitter} from 'node:events';
import vm from 'node:vm';
import {
  CLOSED_SOCKETS_PER_COLLECTION,
  collectClosedSockets,
  MIN_COLLECTION_INTERVAL_MS,
} from '../../src/realtime/collectClosedSockets';
import type {SocketServer} from '../../src/realtime/sockets';

let io: EventEmitter;

function closeSockets(count: number) {
  for (let index = 0; index < count; index++) {
    const socket = new EventEmitter();
    io.emit('connection', socket);
    socket.emit('disconnect');
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(vm, 'measureMemory').mockResolvedValue({} as vm.MemoryMeasurement);
  io = new EventEmitter();
  collectClosedSockets(io as SocketServer, {warn: jest.fn()});
});

afterEach(() => jest.useRealTimers().restoreAllMocks());

it('starts one collection per CLOSED_SOCKETS_PER_COLLECTION closed sockets', () => {
  for (const expectedCount of [1, 2]) {
    jest.advanceTimersByTime(MIN_COLLECTION_INTERVAL_MS);
    closeSockets(CLOSED_SOCKETS_PER_COLLECTION - 1);
    expect(vm.measureMemory).toHaveBeenCalledTimes(expectedCount - 1);

    closeSockets(1);
    expect(vm.measureMemory).toHaveBeenCalledTimes(expectedCount);
  }
});

it('starts only one collection when 10,000 sockets close at once', () => {
  closeSockets(10_000);

  expect(vm.measureMemory).toHaveBeenCalledTimes(1);
});
