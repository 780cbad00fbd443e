import type {Message, OutgoingMessage} from '@nowish/contract';
import {asyncify, cargo, type QueueObject} from 'async';
import {createBatchQueue} from '../../batchQueue';
import {createOperationContext, type RequestContext, type ServerContext} from '../../context';
import {ApiError} from '../../errors';
import {writeChatNotifications} from '../notifications/chatNotifications';
import {serializeMessage} from '../messages/messageView';
import {
  getDeduplicationKey,
  storeMessages,
  type SendRequest,
  type SendResults,
} from './storeMessages';

const MAX_BATCH_SIZE = 64;
const NOTIFICATION_INTERVAL_MS = 500;

export interface MessageWriter {
  /** Resolves after the commit. A plan's messages are stored in the order of the calls. */
  sendMessage(request: SendRequest): Promise<Message>;
  /** Resolves when every accepted request is stored or rejected. */
  close(): Promise<void>;
}

function getSentMessage(
  {config}: ServerContext,
  results: SendResults,
  request: SendRequest,
): Message {
  const result = results.get(getDeduplicationKey(request));
  if (!result) throw new Error(`storeMessages has no result for clientId ${request.clientId}`);
  if (result instanceof ApiError) throw result;
  return serializeMessage(config, result, request.senderId);
}

/** Sends one message in its own transaction, for a caller that has no socket. */
export async function sendMessage(
  context: RequestContext,
  message: OutgoingMessage,
): Promise<Message> {
  const request = {...message, clientId: message.clientId.toLowerCase(), senderId: context.userId};
  const results = await storeMessages(context, message.planId, [request]);
  await writeChatNotifications(context);
  return getSentMessage(context, results, request);
}

/**
 * Group commit: the requests that arrive during a plan's transaction share its next one. A busy
 * chat therefore takes one pool connection, and one lock and one commit per batch.
 */
export function createMessageWriter(context: ServerContext): MessageWriter {
  const queuesByPlanId = new Map<string, QueueObject<SendRequest>>();
  const notificationQueue = createBatchQueue<void>({
    intervalMs: NOTIFICATION_INTERVAL_MS,
    processBatch: () => writeChatNotifications(createOperationContext(context)),
    // The outbox rows remain for the next batch or the sweep.
    onError: error => context.logger.error({err: error}, 'Writing chat notifications failed'),
  });

  function createPlanQueue(planId: string): QueueObject<SendRequest> {
    const queue = cargo<SendRequest>(
      asyncify(async (requests: SendRequest[]) => {
        const results = await storeMessages(createOperationContext(context), planId, requests);
        notificationQueue.push();
        return results;
      }),
      MAX_BATCH_SIZE,
    );
    queue.drain(() => queuesByPlanId.delete(planId));
    queuesByPlanId.set(planId, queue);
    return queue;
  }

  return {
    async sendMessage(request) {
      const queue = queuesByPlanId.get(request.planId) ?? createPlanQueue(request.planId);
      const results = await queue.pushAsync<SendResults>(request);
      return getSentMessage(context, results, request);
    },
    async close() {
      await Promise.all([...queuesByPlanId.values()].map(queue => queue.drain()));
      await notificationQueue.close();
    },
  };
}
