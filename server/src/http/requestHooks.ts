import {SECOND_MS} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {isLoopbackUrl} from '../config';
import {compressResponse} from './compression';
import {assertNotOverloaded} from './overload';

/** Adds headers, compression, load shedding, a log line and a metric to every route of `app`. */
export function registerRequestHooks(app: FastifyInstance): void {
  const {config, clock, metrics, pool} = app.serverContext;
  // A browser applies HSTS to every port of a host, which would break other servers on localhost.
  const setSecurityHeaders = helmet({
    strictTransportSecurity: !isLoopbackUrl(config.publicUrl),
    // Only Internet Explorer, Flash and the removed XSS auditors read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  app.addHook('onSend', compressResponse);

  app.addHook('onRequest', (request, reply, done) => {
    // The app derives its clock offset from Date.
    reply.header('x-request-id', request.id).header('date', clock.now().toUTCString());
    assertNotOverloaded(pool);
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  app.addHook('onResponse', (request, {statusCode, elapsedTime}, done) => {
    const labels = {method: request.method, route: request.routeOptions.url, status: statusCode};
    metrics.requestDuration.observe(labels, elapsedTime / SECOND_MS);
    request.log.info({...labels, durationMs: Math.round(elapsedTime)}, 'Request completed');
    done();
  });
}
