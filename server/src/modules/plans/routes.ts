import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {
  createCapacityAlert,
  deleteCapacityAlert,
  joinPlan,
  leavePlan,
  listAttendees,
  removeAttendee,
  setArrivalStatus,
} from './attendance';
import {getPlanCalendar} from './calendar';
import {updatePlan} from './editing';
import {cancelPlan, createPlan} from './hosting';
import {getVisiblePlan} from './planDetail';
import {findPlansByIds} from './planView';
import {listNearbyPlans, listOwnPlans, listPlanPins} from './search';

function registerReadRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.listNearbyPlans, ({context, query}) =>
    listNearbyPlans(context, query),
  );

  registerEndpoint(app, endpoints.listPlanPins, ({context, query}) => listPlanPins(context, query));

  registerEndpoint(app, endpoints.listPlansByIds, async ({context, query}) => ({
    items: await findPlansByIds(context.database, context, query.ids),
  }));

  registerEndpoint(app, endpoints.listOwnPlans, ({context, query}) => listOwnPlans(context, query));

  registerEndpoint(app, endpoints.getPlan, ({context, params}) =>
    getVisiblePlan(context, params.planId),
  );

  registerEndpoint(app, endpoints.getPlanCalendar, async ({context, params, reply}) => {
    const calendar = await getPlanCalendar(context, params.planId);
    reply.type('text/calendar; charset=utf-8');
    return calendar;
  });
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

  registerEndpoint(app, endpoints.cancelPlan, ({context, params}) =>
    cancelPlan(context, params.planId),
  );

  registerEndpoint(app, endpoints.removeAttendee, ({context, params}) =>
    removeAttendee(context, params.planId, params.userId),
  );
}

function registerAttendanceRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.joinPlan, ({context, params}) =>
    joinPlan(context, params.planId),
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

export function registerPlanRoutes(app: FastifyInstance): void {
  registerReadRoutes(app);
  registerHostRoutes(app);
  registerAttendanceRoutes(app);
}
