import {gzip} from 'node:zlib';
import type {onSendHookHandler} from 'fastify';

// A smaller body fits in the first packets of a connection anyway.
const MIN_BODY_LENGTH = 8 * 1024;
const GZIP_OPTIONS = {level: 3, chunkSize: 32 * 1024};
const TEXT_TYPE_PATTERN = /^(application\/json|text\/)/;
const GZIP_ACCEPTED_PATTERN = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/i;

/** Compresses a buffered body in one thread-pool call, which costs the main thread less than a stream. */
export const compressResponse: onSendHookHandler = (request, reply, body, done) => {
  const isBuffered = typeof body === 'string' || Buffer.isBuffer(body);
  if (!isBuffered || body.length < MIN_BODY_LENGTH) return done();
  if (!TEXT_TYPE_PATTERN.test(String(reply.getHeader('content-type')))) return done();
  const vary = reply.getHeader('vary');
  reply.header('vary', vary ? `${String(vary)}, accept-encoding` : 'accept-encoding');
  if (!GZIP_ACCEPTED_PATTERN.test(String(request.headers['accept-encoding']))) return done();
  gzip(body, GZIP_OPTIONS, (error, compressedBody) => {
    if (error) return done(error);
    reply.header('content-encoding', 'gzip');
    done(null, compressedBody);
  });
};
