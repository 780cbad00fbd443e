import {NativeModules} from 'react-native';

NativeModules.RNHapticFeedback = {trigger: jest.fn()};
const {hapticsGateway} = jest.requireActual('../../../src/platform/native/hapticsGateway');

it("plays a system effect, subject to the system's haptics setting", () => {
  hapticsGateway.play('success');
  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
