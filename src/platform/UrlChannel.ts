import type {Unsubscribe} from './Unsubscribe';

/** Delivers URLs to listeners. The latest URL that arrives with no listener waits for the next one. */
export class UrlChannel {
  private readonly listeners = new Set<(url: string) => void>();
  private bufferedUrl: string | null = null;

  subscribe = (listener: (url: string) => void): Unsubscribe => {
    this.listeners.add(listener);
    // Delivery is asynchronous because a saga's event channel has no taker while it subscribes.
    void Promise.resolve().then(() => {
      if (this.bufferedUrl !== null) this.emitUrl(this.bufferedUrl);
    });
    return () => void this.listeners.delete(listener);
  };

  emitUrl = (url: string): void => {
    this.bufferedUrl = this.listeners.size === 0 ? url : null;
    for (const listener of [...this.listeners]) listener(url);
  };
}
