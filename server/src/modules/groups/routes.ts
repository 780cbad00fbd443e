import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {
  createGroup,
  getGroup,
  joinGroup,
  leaveGroup,
  listGroupMembers,
  listGroupPlans,
  listOwnGroups,
  removeGroupMember,
  renameGroup,
  setGroupMuted,
} from './service';

export function registerGroupRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.createGroup, async ({context, body, reply}) => {
    const {group, isCreated} = await createGroup(context, body);
    if (!isCreated) reply.code(200);
    return group;
  });

  registerEndpoint(app, endpoints.listOwnGroups, ({context, query}) =>
    listOwnGroups(context, query),
  );

  registerEndpoint(app, endpoints.getGroup, ({context, params}) =>
    getGroup(context, params.groupId),
  );

  registerEndpoint(app, endpoints.listGroupMembers, ({context, params, query}) =>
    listGroupMembers(context, params.groupId, query),
  );

  registerEndpoint(app, endpoints.listGroupPlans, ({context, params, query}) =>
    listGroupPlans(context, params.groupId, query),
  );

  registerEndpoint(app, endpoints.joinGroup, ({context, params}) =>
    joinGroup(context, params.groupId),
  );

  registerEndpoint(app, endpoints.leaveGroup, ({context, params}) =>
    leaveGroup(context, params.groupId),
  );

  registerEndpoint(app, endpoints.renameGroup, ({context, params, body}) =>
    renameGroup(context, params.groupId, body.name),
  );

  registerEndpoint(app, endpoints.updateOwnGroup, ({context, params, body}) =>
    setGroupMuted(context, params.groupId, body.isMuted),
  );

  registerEndpoint(app, endpoints.removeGroupMember, ({context, params}) =>
    removeGroupMember(context, params.groupId, params.userId),
  );
}
