import {createHmac, timingSafeEqual} from 'node:crypto';

/** Returns a base64url HMAC-SHA-256. `purpose` keeps a hash from being valid in another role. */
export function createKeyedHash(secretKey: string, purpose: string, ...values: string[]): string {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}

/** Compares in constant time. */
export function isHashEqual(actualHash: string, expectedHash: string): boolean {
  const actual = Buffer.from(actualHash);
  const expected = Buffer.from(expectedHash);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
