import {RESYNC_SCOPES} from '@nowish/contract';
import {createOperationContext} from '../context';
import {ApiError} from '../errors';
import {getCurrentUser} from '../modules/users/service';
import type {Delivery, DeliveryContext} from './delivery';
import {getUserRoom, getUserSockets, isUserConnected} from './sockets';

const USER_BATCH_SIZE = 4;

async function deliverCurrentUser(context: DeliveryContext, userId: string): Promise<void> {
  const userContext = {...createOperationContext(context), userId};
  const user = await getCurrentUser(context.database, userContext).catch((error: unknown) => {
    // The account was deleted after this event, and `sessions_revoked` follows.
    if (error instanceof ApiError && error.errorCode === 'UNAUTHENTICATED') return null;
    throw error;
  });
  if (!user) return;
  for (const socket of getUserSockets(context.io, [userId])) {
    socket.data.language = user.language;
    socket.emit('current_user_changed', {user});
  }
}

export function createAccountDelivery(context: DeliveryContext): Delivery {
  const {io, createQueue, requestResync} = context;
  const changedUserIds = createQueue<string>({
    scope: 'account',
    maxBatchSize: USER_BATCH_SIZE,
    async processBatch(userIds) {
      await Promise.all([...new Set(userIds)].map(userId => deliverCurrentUser(context, userId)));
    },
  });

  return {
    onServerEvent: {
      user_changed({userId}) {
        if (isUserConnected(io, userId)) changedUserIds.push(userId);
      },
      blocks_changed: ({userIds}) => requestResync(getUserSockets(io, userIds), RESYNC_SCOPES),
      sessions_revoked({userId, sessionId}) {
        for (const socket of getUserSockets(io, [userId])) {
          if (!sessionId || sessionId === socket.data.sessionId) socket.disconnect(true);
        }
      },
      user_event({userIds, name, payload}) {
        // `publishUserEvent` has checked `payload` against `name`.
        for (const userId of userIds) io.to(getUserRoom(userId)).emit(name, payload as never);
      },
    },
  };
}
