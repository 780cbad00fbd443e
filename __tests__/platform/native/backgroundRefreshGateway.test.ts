import {setImmediate as flushPromises} from 'node:timers/promises';
import {AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// The library's real JavaScript layer runs above this native module.
const nativeModule = {
  configure: jest.fn(),
  finish: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNBackgroundFetch = nativeModule;
const {backgroundRefreshGateway} = jest.requireActual(
  '../../../src/platform/native/backgroundRefreshGateway',
);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
let task, completeTask;

beforeEach(() => {
  AppState.currentState = 'active';
  nativeModule.finish.mockClear();
  nativeModule.configure.mockResolvedValue(2);
  task = jest.fn(() => new Promise(resolve => (completeTask = resolve)));
  backgroundRefreshGateway.registerTask(task);
});

describe.each([
  ['a running app', event => DeviceEventEmitter.emit('fetch', event)],
  ['a headless process', event => void registerHeadlessTask.mock.lastCall[1]()(event)],
])('in %s', (_name, emitEvent) => {
  it('finishes when the task has completed', async () => {
    emitEvent({taskId: 'fetch-1', timeout: false});
    await flushPromises();
    expect(nativeModule.finish).not.toHaveBeenCalled();

    completeTask();
    await flushPromises();
    expect(nativeModule.finish.mock.calls).toEqual([['fetch-1']]);
  });

  it('finishes at once on a timeout', () => {
    emitEvent({taskId: 'fetch-1', timeout: true});
    expect(nativeModule.finish.mock.calls).toEqual([['fetch-1']]);
    expect(task).not.toHaveBeenCalled();
  });
});

it('schedules the task for when there is a network, also after the app is closed or a reboot', () => {
  expect(nativeModule.configure).toHaveBeenLastCalledWith({
    minimumFetchInterval: 15,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
    requiredNetworkType: 1,
  });
});

it('defers configure to the foreground only on Android, where it would cancel the running job', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockClear().mockReturnValue({remove});
  AppState.currentState = 'background';
  nativeModule.configure.mockClear();

  backgroundRefreshGateway.registerTask(task);
  expect(nativeModule.configure).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);

  for (const [, emitState] of AppState.addEventListener.mock.calls) emitState('active');
  expect(nativeModule.configure).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
