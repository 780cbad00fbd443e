import {hash, randomBytes} from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 bits of entropy, so its stored hash needs neither a salt nor a key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
