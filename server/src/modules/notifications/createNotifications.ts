import type {NotificationType} from '@nowish/contract';
import type {Transaction} from '../../db/database';

export interface NotificationRequest {
  type: NotificationType;
  planId: string;
  recipientIds: readonly string[];
  actorId?: string;
  /** For `plan_joined`: a plan's first join is time-critical. */
  isFirstJoin?: boolean;
  now: Date;
}

export async function createNotifications(
  _transaction: Transaction,
  _request: NotificationRequest,
): Promise<void> {}
