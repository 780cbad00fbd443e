import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {blockUser, listBlockedUsers, unblockUser} from './blocks';
import {listModerationLog} from './moderationLog';
import {getReport, listReportEvidence, listReports} from './reportQueue';
import {createReport} from './reports';
import {resolveReport} from './resolveReport';

export function registerModerationRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.listBlockedUsers, ({context, query}) =>
    listBlockedUsers(context, query),
  );
  registerEndpoint(app, endpoints.blockUser, ({context, params}) =>
    blockUser(context, params.userId),
  );
  registerEndpoint(app, endpoints.unblockUser, ({context, params}) =>
    unblockUser(context, params.userId),
  );
  registerEndpoint(app, endpoints.createReport, async ({context, body}) => ({
    id: await createReport(context, body),
  }));
  registerEndpoint(app, endpoints.listReports, ({context, query}) => listReports(context, query));
  registerEndpoint(app, endpoints.getReport, ({context, params}) =>
    getReport(context, params.reportId),
  );
  registerEndpoint(app, endpoints.listReportEvidence, ({context, params, query}) =>
    listReportEvidence(context, params.reportId, query),
  );
  registerEndpoint(app, endpoints.resolveReport, ({context, params, body}) =>
    resolveReport(context, params.reportId, body),
  );
  registerEndpoint(app, endpoints.listModerationLog, ({context, query}) =>
    listModerationLog(context, query),
  );
}
