import type {SessionTokens} from '@nowish/contract';
import type {KeyValueStore} from '../../src/platform/KeyValueStore';
import type {TokenStore} from '../../src/platform/TokenStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem = (key: string): Promise<string | null> => Promise.resolve(this.items.get(key) ?? null);

  setItem = (key: string, value: string): Promise<void> => {
    this.items.set(key, value);
    return Promise.resolve();
  };
}

export class FakeTokenStore implements TokenStore {
  tokens: SessionTokens | null = null;

  readTokens = (): Promise<SessionTokens | null> => Promise.resolve(this.tokens);

  writeTokens = (tokens: SessionTokens): Promise<void> => {
    this.tokens = tokens;
    return Promise.resolve();
  };

  clearTokens = (): Promise<void> => {
    this.tokens = null;
    return Promise.resolve();
  };
}
