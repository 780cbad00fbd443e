import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {createOperationContext} from '../../server/src/context';
import {jobs} from '../../server/src/jobs';
import {MONTEVIDEO_POSITION} from '../fakes/FakeDevice';
import {createTileSource} from '../map/mapData';
import {projectCoordinates} from '../map/projection';
import {MAX_ZOOM, type TileCoordinates} from '../map/tile';
import type {TileSource} from '../map/TileSource';
import {PREVIEW_API_PATH} from '../preview/urls';
import {extractSignInCode, type MailInbox, type MailQuery} from './mailInbox';
import type {OffsetClock} from './OffsetClock';

const indexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z.object({z: indexSchema.max(MAX_ZOOM), x: indexSchema, y: indexSchema});
const mailQuerySchema = z.object({to: z.string().optional(), afterId: indexSchema.optional()});
const clockSchema = z.object({offsetMs: z.int().min(0)});

/** The zoom levels of Explore's first view and of a plan's map. */
const PRELOADED_ZOOMS = [14, 15, 16];

/** The first tile of a zoom level builds its indexes, which would otherwise leave the first map blank. */
function preloadTiles(tileSource: TileSource): void {
  const {x, y} = projectCoordinates(MONTEVIDEO_POSITION);
  for (const z of PRELOADED_ZOOMS)
    tileSource.getTile({z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z)});
}

/** Adds the routes that the preview and the end-to-end tests use beside the real API. */
export async function registerPreviewApi(
  app: FastifyInstance,
  inbox: MailInbox,
  clock: OffsetClock,
): Promise<void> {
  const tileSource = await createTileSource();
  preloadTiles(tileSource);

  app.get<{Params: TileCoordinates}>(
    `${PREVIEW_API_PATH}/tiles/:z/:x/:y`,
    {schema: {params: tileParamsSchema}},
    ({params}, reply) =>
      reply.header('cache-control', 'max-age=600').send(tileSource.getTile(params)),
  );

  app.get<{Querystring: MailQuery}>(
    `${PREVIEW_API_PATH}/mail`,
    {schema: {querystring: mailQuerySchema}},
    ({query}) => inbox.listMail(query),
  );

  app.get<{Querystring: MailQuery}>(
    `${PREVIEW_API_PATH}/sign-in-code`,
    {schema: {querystring: mailQuerySchema}},
    async ({query}) => ({
      code: extractSignInCode(await inbox.waitForMail({...query, hasCode: true})),
    }),
  );

  app.put<{Body: z.infer<typeof clockSchema>}>(
    `${PREVIEW_API_PATH}/clock`,
    {schema: {body: clockSchema}},
    async ({body}) => {
      const isAdvancing = body.offsetMs > clock.offsetMs;
      clock.offsetMs = body.offsetMs;
      // The job queue schedules sweeps on the system clock, so it would not run them yet.
      for (const job of jobs) {
        if (isAdvancing && job.cron) await job.run(createOperationContext(app.serverContext), {});
      }
      return body;
    },
  );
}
