import type {FastifyInstance, RouteShorthandOptions} from 'fastify';
import {sql} from 'kysely';
import {z} from 'zod';

function createRouteOptions(operationId: string, summary: string): RouteShorthandOptions {
  const response = {200: z.object({status: z.literal('ok')})};
  return {logLevel: 'silent', schema: {operationId, summary, response}};
}

export function registerHealthRoutes(app: FastifyInstance): void {
  app.get(
    '/health/live',
    createRouteOptions('checkLiveness', 'Check that the process responds'),
    (_request, reply) => {
      // The app probes this route, which has no request hooks, and sets its clock by each response.
      reply.header('date', app.serverContext.clock.now().toUTCString());
      return {status: 'ok'};
    },
  );

  app.get(
    '/health/ready',
    createRouteOptions('checkReadiness', 'Check that the database responds'),
    async () => {
      await sql`select 1`.execute(app.serverContext.database);
      return {status: 'ok'};
    },
  );
}
