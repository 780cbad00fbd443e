import {generateToken} from '../../access/tokens';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {deleteRateLimitCounters, type RateLimitName} from '../../http/rateLimiter';
import {createKeyedHash, isHashEqual} from '../../keyedHash';
import {getMailbox} from './emailAddress';

const CEILING_NAMES = {
  codeRequest: 'codeRequestCeiling',
  codeFailure: 'codeFailureCeiling',
} as const;

export interface CodeClient {
  network: string;
  deviceTokens?: string[] | null;
}

/** Who a code request or a wrong code counts against. */
export interface CodeLimitSubject {
  email: string;
  clientKey: string;
  isKnownDevice: boolean;
}

/** Proves that a device has signed in to `email`. It is verified by its signature, and not stored. */
export function createDeviceToken(
  config: Config,
  email: string,
  deviceId = generateToken(),
): string {
  return `${deviceId}.${createKeyedHash(config.secretKey, 'device-token', email, deviceId)}`;
}

export function getCodeLimitSubject(
  config: Config,
  email: string,
  {network, deviceTokens}: CodeClient,
): CodeLimitSubject {
  const deviceToken = deviceTokens?.find(token =>
    isHashEqual(token, createDeviceToken(config, email, token.split('.')[0])),
  );
  return {
    email,
    clientKey: createKeyedHash(
      config.secretKey,
      'code-client',
      getMailbox(email),
      deviceToken ?? network,
    ),
    isKnownDevice: deviceToken !== undefined,
  };
}

function getMailboxKey(config: Config, email: string): string {
  return createKeyedHash(config.secretKey, 'rate-limit', getMailbox(email));
}

/**
 * Counts one use for the client and then, unless it is a known device, under the mailbox's ceiling.
 * A rejected client therefore cannot use up the ceiling. Returns a function that refunds the use.
 */
export async function consumeCodeLimit(
  {config, rateLimiter}: ServerContext,
  name: keyof typeof CEILING_NAMES,
  {email, clientKey, isKnownDevice}: CodeLimitSubject,
): Promise<() => Promise<void>> {
  const mailboxKey = getMailboxKey(config, email);
  const counters: [RateLimitName, string][] = [[name, `${mailboxKey}:${clientKey}`]];
  if (!isKnownDevice) counters.push([CEILING_NAMES[name], mailboxKey]);
  for (const counter of counters) await rateLimiter.consume(...counter);
  return async () => {
    for (const counter of counters) await rateLimiter.refund(...counter);
  };
}

export function deleteCodeLimitCounters(
  transaction: Transaction,
  config: Config,
  email: string,
): Promise<void> {
  const names = Object.entries(CEILING_NAMES).flat() as RateLimitName[];
  return deleteRateLimitCounters(transaction, names, getMailboxKey(config, email));
}
