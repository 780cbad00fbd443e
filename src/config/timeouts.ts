import {SECOND_MS} from '@nowish/contract';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** The longest time for which a fetch waits for the socket to connect. */
export const SOCKET_WAIT_TIMEOUT_MS = SECOND_MS;
/** The same after an outage, when every client of a restarted server is connecting. */
export const RECONNECTION_WAIT_TIMEOUT_MS = 10 * SECOND_MS;
/** The longest time for which an announced restart is not treated as an outage. */
export const RESUMPTION_TIMEOUT_MS = 30 * SECOND_MS;
/** Each of Socket.IO's reconnection delays is drawn from zero to twice its nominal value. */
export const RECONNECTION_OPTIONS = {reconnectionDelay: SECOND_MS, randomizationFactor: 1};
