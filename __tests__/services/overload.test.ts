import {SECOND_MS} from '@nowish/contract';
import axios from 'axios';
import {createI18n} from '../../src/i18n';
import HttpTransport from '../../src/services/HttpTransport';
import ServerClock from '../../src/services/ServerClock';

const REJECTION = {
  status: 503,
  headers: {'retry-after': '2'},
  data: {error: {code: 'SERVICE_UNAVAILABLE', message: 'Try again soon'}},
};

const request = jest.fn();
let transport;

beforeEach(() => {
  jest.useFakeTimers();
  request.mockReset().mockResolvedValue({status: 200, headers: {}, data: 'body'});
  jest.spyOn(axios, 'create').mockReturnValue({request});
  transport = new HttpTransport('https://api.nowish.test', createI18n('en'), new ServerClock());
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('holds every request for one to two times Retry-After, then repeats the rejected GET', async () => {
  request.mockResolvedValueOnce(REJECTION);
  const responses = [transport.send({method: 'GET', url: '/me'})];
  await jest.advanceTimersByTimeAsync(0);
  responses.push(transport.send({method: 'POST', url: '/plans'}));

  await jest.advanceTimersByTimeAsync(2 * SECOND_MS - 1);
  expect(request).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(2 * SECOND_MS + 1);
  expect(await Promise.all(responses)).toEqual(['body', 'body']);
});

it.each([
  ['GET', 3],
  ['POST', 1],
])('fails a %s after %i rejected attempts', async (method, attemptCount) => {
  request.mockResolvedValue(REJECTION);

  const failure = transport.send({method, url: '/plans'}).catch(error => error.failure);
  await jest.runAllTimersAsync();

  expect(await failure).toMatchObject({code: 'SERVICE_UNAVAILABLE', retryAfterMs: 2 * SECOND_MS});
  expect(request).toHaveBeenCalledTimes(attemptCount);
});
