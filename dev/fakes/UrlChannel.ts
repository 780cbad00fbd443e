import type {Unsubscribe} from '../../src/platform/Unsubscribe';

/** Delivers URLs to listeners. A URL that arrives before the first listener launched the app. */
export class UrlChannel {
  private readonly listeners = new Set<(url: string) => void>();
  private launchUrl: string | null = null;

  subscribe = (listener: (url: string) => void): Unsubscribe => {
    this.listeners.add(listener);
    // The native modules report the launch URL asynchronously.
    void Promise.resolve().then(() => {
      if (this.launchUrl !== null) this.emitUrl(this.launchUrl);
    });
    return () => void this.listeners.delete(listener);
  };

  emitUrl = (url: string): void => {
    this.launchUrl = this.listeners.size === 0 ? url : null;
    for (const listener of [...this.listeners]) listener(url);
  };
}
