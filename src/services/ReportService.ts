import {
  endpoints,
  type ModerationLogEntry,
  type Page,
  type PageRequest,
  type Report,
  type ReportAction,
  type ReportCreation,
} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class ReportService {
  constructor(private readonly apiClient: ApiClient) {}

  createReport(body: ReportCreation): Promise<{id: string}> {
    return this.apiClient.request(endpoints.createReport, {body});
  }

  listReports(query: PageRequest): Promise<Page<Report>> {
    return this.apiClient.request(endpoints.listReports, {query});
  }

  resolveReport(reportId: string, action: ReportAction): Promise<void> {
    return this.apiClient.request(endpoints.resolveReport, {params: {reportId}, body: {action}});
  }

  listModerationLog(query: PageRequest): Promise<Page<ModerationLogEntry>> {
    return this.apiClient.request(endpoints.listModerationLog, {query});
  }
}
