import type {DeviceLocale} from '../../../src/platform/LocaleProvider';
import {MONTEVIDEO_POSITION, type DeviceState} from '../../fakes/FakeDevice';
import type {Size} from '../../fakes/fitSize';
import {createLocale} from '../createLocale';
import type {LaunchOptions} from '../launchOptions';

export const MAX_PHONE_COUNT = 4;

export const FRESH_INSTALL: LaunchOptions = {
  isFreshInstall: true,
  state: {locationPermission: 'undetermined', notificationPermission: 'undetermined'},
};

export const POSITIONS: Record<string, DeviceState['position']> = {
  Montevideo: MONTEVIDEO_POSITION,
  'Montevideo, Old City': {lat: -34.9068, lng: -56.2035, accuracyM: 15},
  'Montevideo, approximate': {...MONTEVIDEO_POSITION, accuracyM: 2000},
  'Las Piedras (no plans)': {lat: -34.7302, lng: -56.2192, accuracyM: 15},
  'Lisbon (no plans)': {lat: 38.7369, lng: -9.1427, accuracyM: 15},
  'No signal': null,
};

export const NOTIFICATION_PERMISSIONS: Record<string, DeviceState['notificationPermission']> = {
  'Ask next time': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};

export const LOCATION_PERMISSIONS: Record<string, DeviceState['locationPermission']> = {
  ...NOTIFICATION_PERMISSIONS,
  'Denied permanently': 'blocked',
  'Location services off': 'servicesDisabled',
};

export const LOCALES: Record<string, DeviceLocale> = {
  'English, Uruguay': createLocale('en-UY', 'America/Montevideo'),
  'English, New York': createLocale('en-US', 'America/New_York'),
  'Español, Uruguay': createLocale('es-UY', 'America/Montevideo'),
  'Português, Brasil': createLocale('pt-BR', 'America/Sao_Paulo'),
};

export const FONT_SCALES: Record<string, number> = {'100%': 1, '130%': 1.3, '200%': 2};

export const DEFAULT_SCREEN_SIZE: Size = {width: 390, height: 844};
export const SCREEN_SIZES: Record<string, Size> = {
  'Small, 320 × 568': {width: 320, height: 568},
  'Medium, 390 × 844': DEFAULT_SCREEN_SIZE,
  'Large, 430 × 932': {width: 430, height: 932},
};
