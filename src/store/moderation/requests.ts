import type {PageRequest, ReportAction, ReportCreation} from '@nowish/contract';
import {PLAN_LIST_OPTIONS} from '../plans/requests';
import {createRequest} from '../requests/createRequest';

export const fetchBlockedUsers = createRequest(
  'moderation/fetchBlockedUsers',
  ({userService}, query: PageRequest) => userService.listBlockedUsers(query),
);

export const fetchSharedPlans = createRequest(
  'moderation/fetchSharedPlans',
  ({userService}, userId: string) => userService.listSharedPlans(userId),
  PLAN_LIST_OPTIONS,
);

export const blockUser = createRequest('moderation/blockUser', ({userService}, userId: string) =>
  userService.blockUser(userId),
);

export const unblockUser = createRequest(
  'moderation/unblockUser',
  ({userService}, userId: string) => userService.unblockUser(userId),
);

export const createReport = createRequest(
  'moderation/createReport',
  ({reportService}, report: ReportCreation) => reportService.createReport(report),
);

export const fetchReports = createRequest(
  'moderation/fetchReports',
  ({reportService}, query: PageRequest) => reportService.listReports(query),
);

export const fetchModerationLog = createRequest(
  'moderation/fetchLog',
  ({reportService}, query: PageRequest) => reportService.listModerationLog(query),
);

export const resolveReport = createRequest(
  'moderation/resolveReport',
  ({reportService}, {reportId, action}: {reportId: string; action: ReportAction}) =>
    reportService.resolveReport(reportId, action),
  {invalidates: [fetchReports, fetchModerationLog]},
);
