import type {ServerContext} from '../../context';
import type {Transaction} from '../../db/database';

export async function enqueueNearbyAlerts(
  _transaction: Transaction,
  _context: ServerContext,
  _planId: string,
): Promise<void> {}
