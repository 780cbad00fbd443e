import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import type {FastifyInstance, RouteOptions} from 'fastify';
import {METRICS_TOKEN, setUpTestServer} from '../support';

/** Sets up a server with every optional route, and collects its routes by "METHOD /path". */
export function setUpServerWithRoutes() {
  const routes = new Map<string, RouteOptions>();

  function collectRoutes(message: unknown) {
    (message as {fastify: FastifyInstance}).fastify.addHook('onRoute', route => {
      // Fastify derives a HEAD route from a GET route, with the same hooks.
      for (const method of [route.method].flat()) {
        if (method !== 'HEAD') routes.set(`${method} ${route.url}`, route);
      }
    });
  }

  beforeAll(() => subscribe('fastify.initialization', collectRoutes));
  afterAll(() => void unsubscribe('fastify.initialization', collectRoutes));
  return {routes, server: setUpTestServer({environment: {METRICS_TOKEN}})};
}
