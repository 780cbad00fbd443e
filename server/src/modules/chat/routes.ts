import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {deleteMessage} from './messageRemoval';
import {pinMessage} from './pinning';
import {setReaction} from './reactions';
import {listChats, listMessages, updateChat} from './service';

export function registerChatRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.listMessages, ({context, params, query}) =>
    listMessages(context, params.planId, query),
  );

  registerEndpoint(app, endpoints.deleteMessage, ({context, params}) =>
    deleteMessage(context, params),
  );

  registerEndpoint(app, endpoints.setReaction, ({context, params, body}) =>
    setReaction(context, params, body.emoji),
  );

  registerEndpoint(app, endpoints.removeReaction, ({context, params}) =>
    setReaction(context, params, null),
  );

  registerEndpoint(app, endpoints.pinMessage, ({context, params, body}) =>
    pinMessage(context, params.planId, body.messageId),
  );

  registerEndpoint(app, endpoints.listChats, ({context, query}) => listChats(context, query));

  registerEndpoint(app, endpoints.updateChat, ({context, params, body}) =>
    updateChat(context, params.planId, body),
  );
}
