import type {SystemEvent} from '@nowish/contract';
import type {Transaction} from '../../db/database';

export async function insertSystemMessage(
  _transaction: Transaction,
  _planId: string,
  _systemEvent: SystemEvent,
  _now: Date,
): Promise<void> {}
