import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {
  joinPlan,
  leavePlan,
  listAttendees,
  removeAttendee,
  removeInvitee,
  setArrivalStatus,
} from './attendance';
import {getPlanCalendar, getPlanCalendarLink, getSignedPlanCalendar} from '../calendar/service';
import {createCapacityAlert, deleteCapacityAlert} from './capacityAlerts';
import {updatePlan} from './editing';
import {cancelPlan, createPlan} from './hosting';
import {listInvitees, stopOwnInvitations} from './invitees';
import {
  approveJoinRequest,
  createJoinRequest,
  declineJoinRequest,
  listJoinRequests,
  withdrawJoinRequest,
} from './joinRequests';
import {findPlansByIds, getVisiblePlan} from './planDetail';
import {listOwnPlans} from './planLists';
import {createPlanSearch} from './search';

const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8';

function registerReadRoutes(app: FastifyInstance): void {
  const search = createPlanSearch();

  registerEndpoint(app, endpoints.listNearbyPlans, ({context, query}) =>
    search.listNearbyPlans(context, query),
  );

  registerEndpoint(app, endpoints.listPlanPins, ({context, query}) =>
    search.listPlanPins(context, query),
  );

  registerEndpoint(app, endpoints.listPlansByIds, async ({context, query}) => ({
    items: await findPlansByIds(context, query.ids),
  }));

  registerEndpoint(app, endpoints.listOwnPlans, ({context, query}) => listOwnPlans(context, query));

  registerEndpoint(app, endpoints.getPlan, ({context, params}) =>
    getVisiblePlan(context, params.planId),
  );
}

function registerCalendarRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.getPlanCalendar, async ({context, params, reply}) => {
    const calendar = await getPlanCalendar(context, params.planId);
    reply.type(CALENDAR_CONTENT_TYPE);
    return calendar;
  });

  registerEndpoint(app, endpoints.getPlanCalendarLink, ({context, params}) =>
    getPlanCalendarLink(context, params.planId),
  );

  registerEndpoint(
    app,
    endpoints.getSignedPlanCalendar,
    async ({context, params, query, reply}) => {
      const calendar = await getSignedPlanCalendar(context, {...params, ...query});
      reply.type(CALENDAR_CONTENT_TYPE);
      return calendar;
    },
  );
}

function registerHostRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.createPlan, async ({context, body, reply}) => {
    const {plan, isDuplicate} = await createPlan(context, body);
    if (isDuplicate) reply.code(200);
    return plan;
  });

  registerEndpoint(app, endpoints.updatePlan, ({context, params, body}) =>
    updatePlan(context, params.planId, body),
  );

  registerEndpoint(app, endpoints.cancelPlan, ({context, params, body}) =>
    cancelPlan(context, params.planId, body),
  );

  registerEndpoint(app, endpoints.removeAttendee, ({context, params}) =>
    removeAttendee(context, params.planId, params.userId),
  );
}

function registerAttendanceRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.joinPlan, ({context, params, body}) =>
    joinPlan(context, params.planId, body),
  );

  registerEndpoint(app, endpoints.leavePlan, ({context, params}) =>
    leavePlan(context, params.planId),
  );

  registerEndpoint(app, endpoints.listAttendees, ({context, params, query}) =>
    listAttendees(context, params.planId, query),
  );

  registerEndpoint(app, endpoints.setArrivalStatus, ({context, params, body}) =>
    setArrivalStatus(context, params.planId, body.arrivalStatus),
  );

  registerEndpoint(app, endpoints.createCapacityAlert, ({context, params}) =>
    createCapacityAlert(context, params.planId),
  );

  registerEndpoint(app, endpoints.deleteCapacityAlert, ({context, params}) =>
    deleteCapacityAlert(context, params.planId),
  );
}

function registerJoinRequestRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.createJoinRequest, ({context, params, body}) =>
    createJoinRequest(context, params.planId, body),
  );

  registerEndpoint(app, endpoints.withdrawJoinRequest, ({context, params}) =>
    withdrawJoinRequest(context, params.planId),
  );

  registerEndpoint(app, endpoints.listJoinRequests, ({context, params, query}) =>
    listJoinRequests(context, params.planId, query),
  );

  registerEndpoint(app, endpoints.approveJoinRequest, ({context, params}) =>
    approveJoinRequest(context, params.planId, params.userId),
  );

  registerEndpoint(app, endpoints.declineJoinRequest, ({context, params}) =>
    declineJoinRequest(context, params.planId, params.userId),
  );
}

function registerInviteeRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.listInvitees, ({context, params, query}) =>
    listInvitees(context, params.planId, query),
  );

  registerEndpoint(app, endpoints.removeInvitee, ({context, params}) =>
    removeInvitee(context, params.planId, params.userId),
  );

  registerEndpoint(app, endpoints.stopPlanInvitations, ({context, params}) =>
    stopOwnInvitations(context, params.planId),
  );
}

export function registerPlanRoutes(app: FastifyInstance): void {
  registerReadRoutes(app);
  registerCalendarRoutes(app);
  registerHostRoutes(app);
  registerAttendanceRoutes(app);
  registerJoinRequestRoutes(app);
  registerInviteeRoutes(app);
}
