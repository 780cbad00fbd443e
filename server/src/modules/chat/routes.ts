import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {listChats, listMessages, updateChat} from './service';

export function registerChatRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.listMessages, ({context, params, query}) =>
    listMessages(context, params.planId, query),
  );

  registerEndpoint(app, endpoints.listChats, ({context, query}) => listChats(context, query));

  registerEndpoint(app, endpoints.updateChat, ({context, params, body}) =>
    updateChat(context, params.planId, body),
  );
}
