import {EventEmitter, once} from 'node:events';
import {createDecodeQueue} from '../src/modules/media/decodeQueue';
import {waitUntil} from './support/utils';

const LARGE_PIXEL_COUNT = 4000 * 3000;

it('decodes one large photo at a time, queues 64, and does not delay a compressed photo', async () => {
  const {runDecode} = createDecodeQueue();
  const emitter = new EventEmitter();
  const completion = once(emitter, 'complete');
  const decodeLargePhoto = jest.fn(() => completion);
  const decodes = [runDecode(LARGE_PIXEL_COUNT, decodeLargePhoto)];
  await waitUntil(() => decodeLargePhoto.mock.calls.length > 0);
  while (decodes.length <= 64) decodes.push(runDecode(LARGE_PIXEL_COUNT, decodeLargePhoto));

  await expect(runDecode(LARGE_PIXEL_COUNT, decodeLargePhoto)).rejects.toMatchObject({
    errorCode: 'SERVICE_UNAVAILABLE',
  });
  expect(await runDecode(1600 * 1600, async () => 'decoded')).toBe('decoded');
  expect(decodeLargePhoto).toHaveBeenCalledTimes(1);
  emitter.emit('complete');
  expect(await Promise.all(decodes)).toHaveLength(65);
});
