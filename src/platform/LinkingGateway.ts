import type {Unsubscribe} from './Unsubscribe';

export interface LinkingGateway {
  /** Receives each link that opens the app, including the one that launched it. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
