import {SECOND_MS} from '@nowish/contract';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
