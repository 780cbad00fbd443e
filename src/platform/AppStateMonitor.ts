import type {Unsubscribe} from './Unsubscribe';

export interface AppStateMonitor {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
