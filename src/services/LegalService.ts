import {endpoints, type LegalDocument, type LegalDocumentId, type Operator} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class LegalService {
  constructor(private readonly apiClient: ApiClient) {}

  getLegalDocument(documentId: LegalDocumentId): Promise<LegalDocument> {
    return this.apiClient.request(endpoints.getLegalDocument, {params: {documentId}});
  }

  getOperator(): Promise<Operator> {
    return this.apiClient.request(endpoints.getOperator, {});
  }
}
