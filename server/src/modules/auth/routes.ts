import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {runTransaction} from '../../db/transaction';
import {getClientNetwork} from '../../http/clientNetwork';
import {registerEndpoint} from '../../http/registerEndpoint';
import {startChallenge} from './challenges';
import {refreshSession, revokeSessions} from './sessions';
import {signInWithCode} from './signIn';

export function registerAuthRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.startAuth, async ({context, body, request}) => ({
    challengeId: await startChallenge(context, {
      ...body,
      purpose: body.intent,
      network: getClientNetwork(request),
    }),
  }));

  registerEndpoint(app, endpoints.verifyAuth, ({context, body}) => signInWithCode(context, body));

  registerEndpoint(app, endpoints.refreshSession, ({context, body}) =>
    refreshSession(context, body.refreshToken),
  );

  registerEndpoint(app, endpoints.signOut, ({context: {database, userId, sessionId}}) =>
    runTransaction(database, transaction => revokeSessions(transaction, userId, sessionId)),
  );
}
