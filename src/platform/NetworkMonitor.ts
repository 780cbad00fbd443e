import type {Unsubscribe} from './Unsubscribe';

export interface NetworkMonitor {
  /** Reports the system's view of connectivity. It can be wrong, so the app confirms it with a request. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
