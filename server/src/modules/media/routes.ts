import multipart from '@fastify/multipart';
import {
  endpoints,
  HOUR_MS,
  idSchema,
  opaqueStringSchema,
  photoVariantSchema,
  SECOND_MS,
} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {createAccessHook, registerEndpoint} from '../../http/registerEndpoint';
import {createDecodeQueue} from './decodeQueue';
import {createHeicDecoder} from './heicDecoder';
import {normalizePhoto} from './normalizePhoto';
import {readUpload} from './readUpload';
import {assertUploadQuota, readPhoto, storePhoto} from './service';

// Bounds how long a cache shows a photo that was replaced or removed by a moderator.
const PUBLIC_CACHE_SECONDS = HOUR_MS / SECOND_MS;

const photoParamsSchema = z.object({mediaId: idSchema});
const photoQuerySchema = z
  .object({variant: photoVariantSchema, viewerId: idSchema, signature: opaqueStringSchema})
  .partial();

export async function registerMediaRoutes(app: FastifyInstance): Promise<void> {
  const decodeQueue = createDecodeQueue();
  const heicDecoder = createHeicDecoder();
  app.addHook('onClose', () => heicDecoder.close());
  await app.register(multipart);

  registerEndpoint(
    app,
    endpoints.uploadPhoto,
    async ({context, request}) => {
      const upload = await readUpload(request);
      await assertUploadQuota(context);
      return storePhoto(context, await normalizePhoto(upload, decodeQueue, heicDecoder));
    },
    {rateLimit: 'upload'},
  );

  app.get<{
    Params: z.infer<typeof photoParamsSchema>;
    Querystring: z.infer<typeof photoQuerySchema>;
  }>(
    '/media/:mediaId.jpg',
    {
      schema: {
        operationId: 'getPhoto',
        summary: 'Read a photo',
        params: photoParamsSchema,
        querystring: photoQuerySchema,
        response: {200: {content: {'image/jpeg': {schema: z.file()}}}},
      },
      onRequest: createAccessHook('public', {rateLimit: 'photoRead'}),
    },
    async ({params, query, headers}, reply) => {
      const jpeg = await readPhoto(app.serverContext, {...params, ...query});
      // A URL's content never changes. A chat photo is revalidated, so that losing access takes effect.
      const etag = `"${params.mediaId}"`;
      reply.headers({
        etag,
        'cache-control': query.viewerId
          ? 'private, no-cache'
          : `public, max-age=${PUBLIC_CACHE_SECONDS}`,
      });
      return headers['if-none-match'] === etag
        ? reply.code(304).send()
        : reply.type('image/jpeg').send(jpeg);
    },
  );
}
