import type {FakeDevice} from '../../fakes/FakeDevice';

/** Makes this page's `XMLHttpRequest` and `WebSocket`, which the app uses, fail while `device` is offline. */
export function installNetworkSwitch(device: FakeDevice): void {
  function failOnDisconnect(
    connection: EventTarget,
    endEventName: string,
    onDisconnect: () => void,
  ): void {
    const unsubscribe = device.subscribe(({isConnected}) => {
      if (!isConnected) onDisconnect();
    });
    connection.addEventListener(endEventName, unsubscribe);
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (!device.state.isConnected) {
        setTimeout(failRequest);
        return;
      }
      failOnDisconnect(this, 'loadend', failRequest);
      super.send(body);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (device.state.isConnected) failOnDisconnect(this, 'close', () => this.close());
      else this.close();
    }
  };
}
