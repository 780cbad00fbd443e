import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {setPushToken} from './queries';
import {listNotifications, markNotificationsRead} from './service';

export function registerNotificationRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.setPushToken, ({context, body}) =>
    setPushToken(context.database, context.sessionId, body.token),
  );

  registerEndpoint(app, endpoints.listNotifications, ({context, query}) =>
    listNotifications(context, query),
  );

  registerEndpoint(app, endpoints.markNotificationsRead, ({context, body}) =>
    markNotificationsRead(context, body.notificationIds),
  );
}
