import {Appearance} from 'react-native';
import type {AppearanceGateway} from '../AppearanceGateway';

export const appearanceGateway: AppearanceGateway = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
