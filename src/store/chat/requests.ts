import type {ChatUpdate, MessagePageQuery, PageRequest} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const fetchMessages = createRequest(
  'chat/fetchMessages',
  ({chatService}, {planId, ...query}: {planId: string} & PageRequest<MessagePageQuery>) =>
    chatService.listMessages(planId, query),
  {getUsers: ({items}) => items.flatMap(({sender}) => sender ?? [])},
);

export const fetchChats = createRequest(
  'chat/fetchChats',
  ({chatService}, query: PageRequest) => chatService.listChats(query),
  {
    getPlans: ({items}) => items.map(({plan}) => plan),
    getUsers: ({items}) => items.flatMap(({lastMessage}) => lastMessage?.sender ?? []),
  },
);

export const updateChat = createRequest(
  'chat/update',
  ({chatService}, {planId, ...update}: {planId: string} & ChatUpdate) =>
    chatService.updateChat(planId, update),
);
