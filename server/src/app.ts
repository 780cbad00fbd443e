import type {FastifyInstance} from 'fastify';
import type {ServerContext, ServerDependencies} from './context';
import {assertDatabaseMigrated} from './db/migrator';
import {registerCertificateRenewal} from './http/certificateRenewal';
import {registerHealthRoutes} from './http/healthRoutes';
import {closeHttpServer, createHttpServer} from './http/httpServer';
import {registerMetricsRoute} from './http/metricsRoute';
import {registerOpenApi} from './http/openApi';
import {LISTEN_BACKLOG} from './http/overload';
import {createRateLimiter} from './http/rateLimiter';
import {registerRequestHooks} from './http/requestHooks';
import {jobs} from './jobs';
import {createJobQueue} from './jobs/jobQueue';
import {registerLandingRoutes} from './landing/routes';
import {createMetrics} from './metrics';
import {registerAccountRoutes} from './modules/account/routes';
import {registerAuthRoutes} from './modules/auth/routes';
import {registerAvailabilityRoutes} from './modules/availability/routes';
import {registerChatRoutes} from './modules/chat/routes';
import {registerGroupRoutes} from './modules/groups/routes';
import {registerInvitationRoutes} from './modules/invitations/routes';
import {registerLegalRoutes} from './modules/legal/routes';
import {registerMediaRoutes} from './modules/media/routes';
import {registerModerationRoutes} from './modules/moderation/routes';
import {registerNotificationRoutes} from './modules/notifications/routes';
import {registerPeopleRoutes} from './modules/people/routes';
import {registerPlaceRoutes} from './modules/places/routes';
import {registerPlanRoutes} from './modules/plans/routes';
import {registerUserRoutes} from './modules/users/routes';
import {registerRealtime} from './realtime';

const MODULES: ((app: FastifyInstance) => void | Promise<void>)[] = [
  registerAuthRoutes,
  registerUserRoutes,
  registerAccountRoutes,
  registerPlanRoutes,
  registerGroupRoutes,
  registerInvitationRoutes,
  registerChatRoutes,
  registerMediaRoutes,
  registerNotificationRoutes,
  registerAvailabilityRoutes,
  registerPeopleRoutes,
  registerModerationRoutes,
  registerPlaceRoutes,
  registerLegalRoutes,
  registerLandingRoutes,
  registerRealtime,
];

export interface Server {
  /** Accepts further plugins until `start`. */
  app: FastifyInstance;
  context: ServerContext;
  /** Starts the job workers and listens on the configured host and port. */
  start(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  close(): Promise<void>;
}

async function registerModules(app: FastifyInstance): Promise<void> {
  registerRequestHooks(app);
  for (const registerModule of MODULES) {
    // Each module has its own scope, so that its body parsers and hooks apply to its routes only.
    await app.register(async scope => registerModule(scope));
  }
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const {config, database, pool} = dependencies;
  const jobQueue = createJobQueue(dependencies);
  const context = {
    ...dependencies,
    jobQueue,
    rateLimiter: createRateLimiter(pool),
    metrics: createMetrics(pool),
  };
  const app = createHttpServer(context);
  registerCertificateRenewal(app);
  await registerOpenApi(app);
  registerHealthRoutes(app);
  registerMetricsRoute(app);
  await app.register(registerModules);

  return {
    app,
    context,
    async start() {
      await assertDatabaseMigrated(database);
      await jobQueue.startWorkers(context, jobs);
      await app.listen({host: config.host, port: config.port, backlog: LISTEN_BACKLOG});
    },
    async close() {
      try {
        await Promise.all([closeHttpServer(app), jobQueue.stopWorkers()]);
      } finally {
        await pool.end();
      }
    },
  };
}
