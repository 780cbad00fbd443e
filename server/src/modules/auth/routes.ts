import {endpoints} from '@nowish/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {hashToken} from '../../access/tokens';
import {runTransaction} from '../../db/transaction';
import {getClientNetwork} from '../../http/clientNetwork';
import {registerEndpoint} from '../../http/registerEndpoint';
import {startChallenge} from './challenges';
import {findRefreshTokenUserId} from './sessionQueries';
import {refreshSession, revokeSessions} from './sessions';
import {signInWithCode} from './signIn';

/** Keeps one client of a shared network from blocking the token refreshes of the others. */
async function findRefreshingUserId({body, server}: FastifyRequest): Promise<string | undefined> {
  const {data} = endpoints.refreshSession.body.safeParse(body);
  return (
    data && findRefreshTokenUserId(server.serverContext.database, hashToken(data.refreshToken))
  );
}

export function registerAuthRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.startAuth, async ({context, body, request}) => ({
    challengeId: await startChallenge(context, {
      ...body,
      purpose: body.intent,
      network: getClientNetwork(request),
    }),
  }));

  registerEndpoint(app, endpoints.verifyAuth, ({context, body}) => signInWithCode(context, body));

  registerEndpoint(
    app,
    endpoints.refreshSession,
    ({context, body}) => refreshSession(context, body.refreshToken),
    {findUserId: findRefreshingUserId},
  );

  registerEndpoint(app, endpoints.signOut, ({context: {database, userId, sessionId}}) =>
    runTransaction(database, transaction => revokeSessions(transaction, userId, sessionId)),
  );
}
