import {
  endpoints,
  type ChatSummary,
  type ChatUpdate,
  type MessagePage,
  type MessagePageQuery,
  type Page,
  type PageRequest,
} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class ChatService {
  constructor(private readonly apiClient: ApiClient) {}

  listMessages(planId: string, query: PageRequest<MessagePageQuery>): Promise<MessagePage> {
    return this.apiClient.request(endpoints.listMessages, {params: {planId}, query});
  }

  listChats(query: PageRequest): Promise<Page<ChatSummary>> {
    return this.apiClient.request(endpoints.listChats, {query});
  }

  updateChat(planId: string, body: ChatUpdate): Promise<void> {
    return this.apiClient.request(endpoints.updateChat, {params: {planId}, body});
  }
}
