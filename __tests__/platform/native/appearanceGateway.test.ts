import {Appearance} from 'react-native';
import {appearanceGateway} from '../../../src/platform/native/appearanceGateway';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to Appearance as %s', (colorScheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  appearanceGateway.setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
