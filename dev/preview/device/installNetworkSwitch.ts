import type {FakeDevice} from '../../fakes/FakeDevice';

/** Makes this page's `XMLHttpRequest` and `WebSocket`, which the app uses, fail while `device` is offline. */
export function installNetworkSwitch(device: FakeDevice): void {
  function failOnDisconnect(connection: EventTarget, endEventName: string, fail: () => void): void {
    const unsubscribe = device.subscribe(({isConnected}) => {
      if (!isConnected) fail();
    });
    connection.addEventListener(endEventName, unsubscribe);
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      const fail = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (!device.state.isConnected) {
        setTimeout(fail);
        return;
      }
      failOnDisconnect(this, 'loadend', fail);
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
