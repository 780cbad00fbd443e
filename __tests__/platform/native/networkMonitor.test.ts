import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from '../../../src/platform/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("disables the library's reachability requests", () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports isConnected and skips the unknown state', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false].forEach(isConnected => emitState({isConnected, isInternetReachable: false}));
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
