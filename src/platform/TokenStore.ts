import type {SessionTokens} from '@nowish/contract';

/** Secure storage. On iOS its content survives a reinstall. */
export interface TokenStore {
  readTokens: () => Promise<SessionTokens | null>;
  writeTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
}
