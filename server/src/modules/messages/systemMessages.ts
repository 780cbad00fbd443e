import type {SystemEvent} from '@nowish/contract';
import type {Transaction} from '../../db/database';
import {appendMessages} from './appendMessages';

export async function insertSystemMessage(
  transaction: Transaction,
  planId: string,
  systemEvent: SystemEvent,
  now: Date,
): Promise<void> {
  await appendMessages(transaction, planId, [{messageType: 'system', systemEvent}], now);
}
