import type {FastifyInstance} from 'fastify';
import {collectDefaultMetrics} from 'prom-client';
import {ApiError} from '../errors';
import {isHashEqual} from '../keyedHash';

/** Serves Prometheus metrics to the bearer of METRICS_TOKEN. Without that variable, there is no route. */
export function registerMetricsRoute(app: FastifyInstance): void {
  const {metricsToken} = app.serverContext.config;
  const {registry} = app.serverContext.metrics;
  if (!metricsToken) return;
  collectDefaultMetrics({register: registry});

  app.get('/metrics', {logLevel: 'silent'}, ({headers: {authorization = ''}}, reply) => {
    if (!isHashEqual(authorization, `Bearer ${metricsToken}`))
      throw new ApiError('UNAUTHENTICATED');
    reply.type(registry.contentType).header('cache-control', 'no-store');
    return registry.metrics();
  });
}
