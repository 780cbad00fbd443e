import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {setPushToken} from './queries';
import {listNotifications, markNotificationsRead} from './service';
import {registerUnsubscribeRoutes} from './unsubscribeRoutes';

export async function registerNotificationRoutes(app: FastifyInstance): Promise<void> {
  registerEndpoint(app, endpoints.setPushToken, ({context, body}) =>
    setPushToken(context.database, context.sessionId, body.token),
  );

  registerEndpoint(app, endpoints.listNotifications, ({context, query}) =>
    listNotifications(context, query),
  );

  registerEndpoint(app, endpoints.markNotificationsRead, ({context, body}) =>
    markNotificationsRead(context, body.notificationIds),
  );

  // A separate scope, because these pages have their own body parsers and error handler.
  await app.register((scope, _options, done) => {
    registerUnsubscribeRoutes(scope);
    done();
  });
}
