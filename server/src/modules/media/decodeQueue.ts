import {LIMITS} from '@nowish/contract';
import {asyncify, queue, type QueueObject} from 'async';
import {ApiError} from '../../errors';

type Decode<Result> = () => Promise<Result>;

export interface DecodeQueue {
  /** Rejects with SERVICE_UNAVAILABLE when too many photos of this size are waiting. */
  runDecode<Result>(pixelCount: number, decode: Decode<Result>): Promise<Result>;
}

const MAX_COMPRESSED_PIXEL_COUNT = LIMITS.photo.maxEdgePx ** 2;
const MAX_WAITING_COUNT = 64;
const RETRY_AFTER_SECONDS = 5;

function createQueue(concurrency: number): QueueObject<Decode<unknown>> {
  return queue<Decode<unknown>>(
    asyncify((decode: Decode<unknown>) => decode()),
    concurrency,
  );
}

/**
 * Bounds the memory of decoding, since a 1 MB file can expand to hundreds of megabytes. Photos that
 * the app compressed have their own queue, so they never wait behind such a file. Together the
 * queues use three of libuv's four threads, which leaves one for file reads and DNS.
 */
export function createDecodeQueue(): DecodeQueue {
  const compressedPhotoQueue = createQueue(2);
  const largePhotoQueue = createQueue(1);
  return {
    async runDecode<Result>(pixelCount: number, decode: Decode<Result>) {
      const photoQueue =
        pixelCount > MAX_COMPRESSED_PIXEL_COUNT ? largePhotoQueue : compressedPhotoQueue;
      if (photoQueue.length() >= MAX_WAITING_COUNT) {
        throw new ApiError('SERVICE_UNAVAILABLE', {retryAfterSeconds: RETRY_AFTER_SECONDS});
      }
      return photoQueue.pushAsync<Result>(decode);
    },
  };
}
