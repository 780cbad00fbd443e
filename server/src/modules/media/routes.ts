import multipart from '@fastify/multipart';
import {
  DAY_MS,
  endpoints,
  idSchema,
  LIMITS,
  opaqueStringSchema,
  photoVariantSchema,
  SECOND_MS,
} from '@nowish/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {ApiError, createFieldError} from '../../errors';
import {createAccessHook, registerEndpoint} from '../../http/registerEndpoint';
import {createHeicDecoder} from './heicDecoder';
import {normalizePhoto} from './normalizePhoto';
import {readPhoto, storePhoto} from './service';

const PUBLIC_CACHE_SECONDS = (7 * DAY_MS) / SECOND_MS;

const photoParamsSchema = z.object({mediaId: idSchema});
const photoQuerySchema = z
  .object({variant: photoVariantSchema, viewerId: idSchema, signature: opaqueStringSchema})
  .partial();

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('UNSUPPORTED_MEDIA_TYPE');
  // Both calls reject on a malformed multipart body.
  const part = await request.file().catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new ApiError('PHOTO_TOO_LARGE');
  if (!bytes || part?.fieldname !== 'file') throw createFieldError('file', 'validation.invalid');
  return bytes;
}

export async function registerMediaRoutes(app: FastifyInstance): Promise<void> {
  const heicDecoder = createHeicDecoder();
  app.addHook('onClose', () => heicDecoder.close());
  await app.register(multipart, {
    limits: {fileSize: LIMITS.photo.maxUploadBytes, files: 1, parts: 8, fieldSize: 1024},
  });

  registerEndpoint(
    app,
    endpoints.uploadPhoto,
    async ({context, request}) =>
      storePhoto(context, await normalizePhoto(await readUploadedFile(request), heicDecoder)),
    {rateLimit: 'upload'},
  );

  app.get<{
    Params: z.infer<typeof photoParamsSchema>;
    Querystring: z.infer<typeof photoQuerySchema>;
  }>(
    '/media/:mediaId.jpg',
    {
      schema: {summary: 'Read a photo', params: photoParamsSchema, querystring: photoQuerySchema},
      onRequest: createAccessHook('public'),
    },
    async ({params, query, headers}, reply) => {
      const jpeg = await readPhoto(app.serverContext, {...params, ...query});
      // A URL's content never changes. A chat photo is revalidated, so that losing access takes effect.
      const etag = `"${params.mediaId}"`;
      reply.headers({
        etag,
        'cache-control': query.viewerId
          ? 'private, no-cache'
          : `public, max-age=${PUBLIC_CACHE_SECONDS}, immutable`,
      });
      return headers['if-none-match'] === etag
        ? reply.code(304).send()
        : reply.type('image/jpeg').send(jpeg);
    },
  );
}
