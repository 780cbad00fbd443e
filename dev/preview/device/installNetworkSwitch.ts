import type {DeviceState, FakeDevice} from '../../fakes/FakeDevice';

function hasNetwork({isConnected, isSuspended}: DeviceState): boolean {
  return isConnected && !isSuspended;
}

/** Makes this page's `XMLHttpRequest` and `WebSocket`, which the app uses, fail while `device` is offline or suspended. */
export function installNetworkSwitch(device: FakeDevice): void {
  function failOnDisconnect(
    connection: EventTarget,
    endEventName: string,
    onDisconnect: () => void,
  ): void {
    const unsubscribe = device.subscribe(state => {
      if (!hasNetwork(state)) onDisconnect();
    });
    connection.addEventListener(endEventName, unsubscribe);
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (!hasNetwork(device.state)) {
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
      if (hasNetwork(device.state)) failOnDisconnect(this, 'close', () => this.close());
      else this.close();
    }
  };
}
