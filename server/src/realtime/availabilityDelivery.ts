import {SECOND_MS, type AvailabilityCounts, type Coordinates} from '@nowish/contract';
import {addToMultimap} from '../collections';
import {
  areCellsInRange,
  getAvailabilityCell,
  getAvailabilityCounts,
  sumCounts,
} from '../modules/availability/counts';
import {selectAvailabilities, selectCountsInRange} from '../modules/availability/queries';
import type {Delivery, DeliveryContext} from './delivery';
import {getAllSockets, type ClientSocket} from './sockets';
import {spreadSends} from './spreadSends';

const COALESCING_INTERVAL_MS = 2 * SECOND_MS;
// One user's change reaches a whole city, so its sends must stay a small part of the load.
const MAX_SEND_DURATION_MS = 8 * SECOND_MS;

interface Subscription {
  socket: ClientSocket;
  cell: Coordinates;
  /** The JSON of the last `availability_changed`. */
  sentCounts?: string;
}

export function createAvailabilityDelivery(context: DeliveryContext): Delivery {
  const {clock, database, flushSignal, io, createQueue} = context;
  const subscriptions = new WeakMap<ClientSocket, Subscription>();

  /** Returns the subscriptions in range of `changedCells`, grouped by their own cell. */
  function groupSubscriptions(changedCells: Coordinates[]): [Coordinates, Subscription[]][] {
    const subscriptionsByCell = new Map<string, Set<Subscription>>();
    for (const socket of getAllSockets(io)) {
      const subscription = subscriptions.get(socket);
      if (subscription)
        addToMultimap(subscriptionsByCell, JSON.stringify(subscription.cell), subscription);
    }
    return [...subscriptionsByCell].flatMap(([key, group]) => {
      const cell = JSON.parse(key) as Coordinates;
      const isAffected = changedCells.some(changedCell => areCellsInRange(cell, changedCell));
      return isAffected ? [[cell, [...group]]] : [];
    });
  }

  async function deliverCounts(changedCells: Coordinates[]): Promise<void> {
    const now = clock.now();
    const updates: [Subscription, AvailabilityCounts][] = [];
    for (const [cell, group] of groupSubscriptions(changedCells)) {
      const countRows = await selectCountsInRange(database, {...cell, now});
      const userIds = group.map(({socket}) => socket.data.userId);
      const ownRows = await selectAvailabilities(database, {userIds, now});
      const countsByUserId = new Map(
        ownRows.map(row => [row.userId, sumCounts(countRows, cell, row)]),
      );
      const counts = sumCounts(countRows, cell, undefined);
      for (const subscription of group)
        updates.push([subscription, countsByUserId.get(subscription.socket.data.userId) ?? counts]);
    }
    await spreadSends(
      updates,
      chunk => {
        for (const [subscription, counts] of chunk) {
          const {socket, sentCounts} = subscription;
          subscription.sentCounts = JSON.stringify(counts);
          if (subscriptions.get(socket) === subscription && subscription.sentCounts !== sentCounts)
            socket.emit('availability_changed', counts);
        }
      },
      {flushSignal, maxDurationMs: MAX_SEND_DURATION_MS},
    );
  }

  const changedCells = createQueue<Coordinates>({
    scope: 'notifications',
    intervalMs: COALESCING_INTERVAL_MS,
    processBatch: deliverCounts,
  });

  return {
    onServerEvent: {availability_changed: ({cell}) => changedCells.push(cell)},
    onClientEvent: {
      subscribe_availability(socket, position) {
        subscriptions.set(socket, {socket, cell: getAvailabilityCell(position)});
        return getAvailabilityCounts(
          {database, userId: socket.data.userId, now: clock.now()},
          position,
        );
      },
    },
  };
}
