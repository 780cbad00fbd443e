import type {FastifyInstance} from 'fastify';

export function registerUnsubscribeRoutes(_app: FastifyInstance): void {}
