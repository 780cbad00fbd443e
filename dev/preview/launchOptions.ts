import type {AuthResult} from '@nowish/contract';
import type {DeviceState} from '../fakes/FakeDevice';
import {PREVIEW_PATH} from './urls';

/** What happens to a device before the app starts on it, in this order. */
export interface LaunchOptions {
  /** Erases the app's storage, tokens, files and notifications. */
  isFreshInstall?: boolean;
  state?: Partial<DeviceState>;
  /** A result of `POST /auth/verify`, which the app starts signed in with. */
  session?: AuthResult;
  deepLink?: string;
  /** The displayed notification whose tap launches the app. */
  notificationId?: string;
}

export function getDeviceUrl(deviceId: string, options: LaunchOptions = {}): string {
  const query = new URLSearchParams({id: deviceId, launch: JSON.stringify(options)});
  return `${PREVIEW_PATH}device.html?${query}`;
}

export function parseDeviceUrl(url: string): {deviceId: string; options: LaunchOptions} {
  const {searchParams} = new URL(url);
  return {
    deviceId: searchParams.get('id') ?? '1',
    options: JSON.parse(searchParams.get('launch') ?? '{}') as LaunchOptions,
  };
}
