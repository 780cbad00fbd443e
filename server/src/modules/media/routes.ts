import multipart from '@fastify/multipart';
import {
  DAY_MS,
  endpoints,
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
import {readPhoto, storePhoto} from './service';

const PUBLIC_CACHE_SECONDS = (7 * DAY_MS) / SECOND_MS;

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
    async ({context, request}) =>
      storePhoto(
        context,
        await normalizePhoto(await readUpload(request), decodeQueue, heicDecoder),
      ),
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
          : `public, max-age=${PUBLIC_CACHE_SECONDS}, immutable`,
      });
      return headers['if-none-match'] === etag
        ? reply.code(304).send()
        : reply.type('image/jpeg').send(jpeg);
    },
  );
}
