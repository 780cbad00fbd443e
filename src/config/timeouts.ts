import {SECOND_MS} from '@nowish/contract';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** The longest time for which a fetch waits for the socket to connect. */
export const SOCKET_WAIT_TIMEOUT_MS = SECOND_MS;
