import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';

export function registerHealthRoutes(app: FastifyInstance): void {
  app.get('/health/live', {logLevel: 'silent'}, () => ({status: 'ok'}));

  app.get('/health/ready', {logLevel: 'silent'}, async () => {
    await sql`select 1`.execute(app.serverContext.database);
    return {status: 'ok'};
  });
}
