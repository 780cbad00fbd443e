import {AppState} from 'react-native';
import {appStateMonitor} from '../../../src/platform/native/appStateMonitor';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;
  expect(appStateMonitor.isForeground()).toBe(expected);
});

it('reports only changes between foreground and background, until unsubscribed', () => {
  const remove = jest.fn();
  AppState.currentState = 'active';
  AppState.addEventListener.mockReturnValue({remove});
  const listener = jest.fn();

  const unsubscribe = appStateMonitor.subscribe(listener);
  const emitState = AppState.addEventListener.mock.lastCall[1];
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(remove).toHaveBeenCalledTimes(1);
});
