import type {PlanChanges} from '@nowish/contract';
import type {PlanView} from '../modules/plans/planViews';
import {createBroadcast, type ClientSocket, type SocketServer} from './sockets';

/** What one socket receives about one plan. */
export interface PlanUpdate {
  planId: string;
  /** Null when the user has lost access. */
  view: PlanView | null;
  /** False sends only the pin. */
  isWhole: boolean;
}

function buildPlanChanges(updates: PlanUpdate[]): PlanChanges {
  const changes: PlanChanges = {planIds: [], pins: [], plans: [], unavailablePlanIds: []};
  for (const {planId, view, isWhole} of updates) {
    (view ? changes.planIds : changes.unavailablePlanIds).push(planId);
    if (view?.pin) changes.pins.push(view.pin);
    if (view && isWhole) changes.plans.push(view.plan);
  }
  return changes;
}

/** Emits one `plans_changed` to each socket, encoded once for all sockets whose updates are equal. */
export function emitPlanUpdates(
  io: SocketServer,
  updatesBySocket: Iterable<[ClientSocket, PlanUpdate[]]>,
): void {
  const viewIndexes = new Map<PlanView | string, number>();
  const groups = new Map<string, {updates: PlanUpdate[]; sockets: ClientSocket[]}>();

  function getUpdateKey({planId, view, isWhole}: PlanUpdate): number {
    const index = viewIndexes.get(view ?? planId) ?? viewIndexes.size;
    viewIndexes.set(view ?? planId, index);
    return 2 * index + Number(isWhole);
  }

  for (const [socket, updates] of updatesBySocket) {
    if (updates.length === 0) continue;
    const {subscribedPlans} = socket.data;
    for (const {planId, view} of updates)
      if (subscribedPlans?.has(planId)) subscribedPlans.set(planId, view !== null);
    const key = updates.map(getUpdateKey).join();
    const group = groups.get(key) ?? {updates, sockets: []};
    groups.set(key, group);
    group.sockets.push(socket);
  }
  for (const {updates, sockets} of groups.values())
    createBroadcast(io, sockets)?.emit('plans_changed', buildPlanChanges(updates));
}
