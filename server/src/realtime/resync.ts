import {SECOND_MS, type ResyncScope} from '@nowish/contract';
import type {ClientSocket} from './sockets';

/** Beyond a burst, a socket gets one `resync` per interval, so no other user can exhaust its read limit. */
export const RESYNC_LIMIT = {burstCount: 4, intervalMs: 15 * SECOND_MS};
// Spreads the refetches of many clients to a rate that one instance serves beside its usual load.
const DELAY_PER_SOCKET_MS = 3;

interface ResyncState {
  pendingScopes: Set<ResyncScope>;
  maxDelayMs: number;
  /** The time at which the whole burst is available again. */
  refilledAtMs: number;
}

const statesBySocket = new WeakMap<ClientSocket, ResyncState>();

function emitResync(socket: ClientSocket, state: ResyncState): void {
  socket.emit('resync', {scopes: [...state.pendingScopes], maxDelayMs: state.maxDelayMs});
  state.pendingScopes.clear();
  state.maxDelayMs = 0;
}

function scheduleResync(socket: ClientSocket, state: ResyncState): void {
  const {burstCount, intervalMs} = RESYNC_LIMIT;
  const nowMs = performance.now();
  state.refilledAtMs = Math.max(state.refilledAtMs, nowMs) + intervalMs;
  const delayMs = Math.max(0, state.refilledAtMs - burstCount * intervalMs - nowMs);
  setTimeout(emitResync, delayMs, socket, state).unref();
}

/** Emits `resync` to each of `sockets`, merged with any that is still waiting for that socket. */
export function requestResync(sockets: ClientSocket[], scopes: readonly ResyncScope[]): void {
  for (const socket of sockets) {
    const state = statesBySocket.get(socket) ?? {
      pendingScopes: new Set(),
      maxDelayMs: 0,
      refilledAtMs: 0,
    };
    statesBySocket.set(socket, state);
    if (state.pendingScopes.size === 0) scheduleResync(socket, state);
    for (const scope of scopes) state.pendingScopes.add(scope);
    state.maxDelayMs = Math.max(state.maxDelayMs, sockets.length * DELAY_PER_SOCKET_MS);
  }
}

export function hasPendingResync(socket: ClientSocket): boolean {
  return Boolean(statesBySocket.get(socket)?.pendingScopes.size);
}
