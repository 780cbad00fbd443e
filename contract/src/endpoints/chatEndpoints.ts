import {
  chatSummarySchema,
  chatUpdateSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageParamsSchema,
  pinnedMessageUpdateSchema,
  reactionUpdateSchema,
} from '../schemas/chat';
import {createPageSchema, pageQuerySchema, planParamsSchema} from '../schemas/common';
import {planDetailSchema} from '../schemas/plans';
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
  deleteMessage: {
    method: 'DELETE',
    path: '/plans/:planId/messages/:messageId',
    summary: 'Delete a message, as its sender or the host',
    access: 'member',
    status: 204,
    params: messageParamsSchema,
  },
  setReaction: {
    method: 'PUT',
    path: '/plans/:planId/messages/:messageId/reaction',
    summary: "Set the caller's reaction to a message",
    access: 'member',
    status: 204,
    params: messageParamsSchema,
    body: reactionUpdateSchema,
  },
  removeReaction: {
    method: 'DELETE',
    path: '/plans/:planId/messages/:messageId/reaction',
    summary: "Remove the caller's reaction to a message",
    access: 'member',
    status: 204,
    params: messageParamsSchema,
  },
  pinMessage: {
    method: 'PUT',
    path: '/plans/:planId/pinned-message',
    summary: 'Pin or unpin a message, as the host',
    access: 'member',
    params: planParamsSchema,
    body: pinnedMessageUpdateSchema,
    response: planDetailSchema,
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
