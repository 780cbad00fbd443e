import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {createGroupLink, createPlanLink, resetGroupLink, resetPlanLink} from './links';
import {acceptInvitation, createCapacityAlertByLink, getInvitation} from './service';

export function registerInvitationRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.createPlanLink, ({context, params}) =>
    createPlanLink(context, params.planId),
  );

  registerEndpoint(app, endpoints.resetPlanLink, ({context, params}) =>
    resetPlanLink(context, params.planId),
  );

  registerEndpoint(app, endpoints.createGroupLink, ({context, params}) =>
    createGroupLink(context, params.groupId),
  );

  registerEndpoint(app, endpoints.resetGroupLink, ({context, params}) =>
    resetGroupLink(context, params.groupId),
  );

  registerEndpoint(app, endpoints.getInvitation, ({context, params, request: {session}}) => {
    // An account without a profile is not a member yet, so it has the access of a signed-out caller.
    const userId = session?.hasProfile ? session.userId : null;
    return getInvitation({...context, userId}, params.token);
  });

  registerEndpoint(app, endpoints.acceptInvitation, ({context, params, body}) =>
    acceptInvitation(context, params.token, body),
  );

  registerEndpoint(app, endpoints.createInvitationCapacityAlert, ({context, params}) =>
    createCapacityAlertByLink(context, params.token),
  );
}
