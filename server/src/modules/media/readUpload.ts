import {LIMITS} from '@nowish/contract';
import type {FastifyRequest} from 'fastify';
import {ApiError, createFieldError} from '../../errors';

const MULTIPART_LIMITS = {
  fileSize: LIMITS.photo.maxUploadBytes,
  files: 1,
  parts: 8,
  fieldSize: 1024,
};
// Allows for the boundaries, the part headers and the ignored fields.
const MAX_BODY_BYTES = LIMITS.photo.maxUploadBytes + 64 * 1024;

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  // Both calls reject on a malformed multipart body.
  const part = await request.file({limits: MULTIPART_LIMITS}).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new ApiError('PHOTO_TOO_LARGE');
  if (!bytes || part?.fieldname !== 'file') throw createFieldError('file', 'validation.invalid');
  return bytes;
}

/** Returns the bytes of the multipart field `file`. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('UNSUPPORTED_MEDIA_TYPE');
  return new Promise((resolve, reject) => {
    readFilePart(request).then(resolve, reject);
    // The parser reports an oversized part only at its end, however long the client keeps sending.
    let byteCount = 0;
    request.raw.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) reject(new ApiError('PHOTO_TOO_LARGE'));
    });
  });
}
