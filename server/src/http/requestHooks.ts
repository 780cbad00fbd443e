import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';
import {isLoopbackUrl} from '../config';

/** Adds the security headers, the request id and one log line to every route of `app`. */
export async function registerRequestHooks(app: FastifyInstance): Promise<void> {
  const {config, clock} = app.serverContext;
  // A browser applies HSTS to every port of a host, which would break other servers on localhost.
  await app.register(helmet, {strictTransportSecurity: !isLoopbackUrl(config.publicUrl)});

  app.addHook('onRequest', (request, reply, done) => {
    // The app derives its clock offset from Date.
    reply.header('x-request-id', request.id).header('date', clock.now().toUTCString());
    done();
  });

  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}
