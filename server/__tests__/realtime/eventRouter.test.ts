import {createEventRouter} from '../../src/realtime/eventRouter';
import {requestResync, RESYNC_LIMIT} from '../../src/realtime/resync';
import {createLogger} from '../../src/logger';
import {waitUntil} from '../support/utils';

function routeEventTo(processBatch: jest.Mock) {
  const socket = {emit: jest.fn()};
  const io = {sockets: {sockets: new Map([['id', socket]])}};
  const router = createEventRouter({logger: createLogger('silent')} as never, io as never, [
    ({createQueue}) => ({
      onServerEvent: {plan_changed: createQueue({scope: 'plans', processBatch}).push},
    }),
  ]);
  router.routeEvent({type: 'plan_changed', planId: 'plan'});
  return {socket, router};
}

it('repeats a failed delivery, and emits no resync when it then succeeds', async () => {
  const processBatch = jest.fn().mockRejectedValueOnce(new Error('Timeout'));
  const {socket, router} = routeEventTo(processBatch);

  await waitUntil(() => processBatch.mock.calls.length === 2);
  await router.close();

  expect(processBatch).toHaveBeenLastCalledWith([{type: 'plan_changed', planId: 'plan'}]);
  expect(socket.emit).not.toHaveBeenCalled();
});

it("emits resync with the queue's scope when every attempt fails", async () => {
  const {socket} = routeEventTo(jest.fn().mockRejectedValue(new Error('Timeout')));

  await waitUntil(() => socket.emit.mock.calls.length > 0);

  expect(socket.emit.mock.calls).toMatchObject([['resync', {scopes: ['plans']}]]);
});

it('merges the resyncs beyond a burst into one, which is emitted after the interval', () => {
  jest.useFakeTimers();
  const socket = {emit: jest.fn()};
  for (let requestCount = 0; requestCount < 100; requestCount++) {
    requestResync([socket as never], [requestCount % 2 ? 'plans' : 'chats']);
    jest.advanceTimersByTime(10);
  }
  expect(socket.emit).toHaveBeenCalledTimes(RESYNC_LIMIT.burstCount);

  jest.runAllTimers();
  jest.useRealTimers();

  expect(socket.emit.mock.calls.slice(RESYNC_LIMIT.burstCount)).toMatchObject([
    ['resync', {scopes: ['chats', 'plans']}],
  ]);
});
