import {
  chatSummarySchema,
  chatUpdateSchema,
  messagePageQuerySchema,
  messagePageSchema,
} from '../schemas/chat';
import {createPageSchema, pageQuerySchema, planParamsSchema} from '../schemas/common';
import type {EndpointGroup} from './endpoint';

export const chatEndpoints = {
  listMessages: {
    method: 'GET',
    path: '/plans/:planId/messages',
    summary: 'Read a page of chat messages',
    access: 'member',
    params: planParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
  },
  listChats: {
    method: 'GET',
    path: '/me/chats',
    summary: 'List the chats of the caller, latest plan start first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(chatSummarySchema),
  },
  updateChat: {
    method: 'PATCH',
    path: '/me/chats/:planId',
    summary: 'Mute a chat or advance its read position',
    access: 'member',
    status: 204,
    params: planParamsSchema,
    body: chatUpdateSchema,
  },
} as const satisfies EndpointGroup;
