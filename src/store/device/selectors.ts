import {MINUTE_MS} from '@nowish/contract';
import type {DeviceLocale} from '../../platform/LocaleProvider';
import type {RootState} from '../rootReducer';

export function selectIsForeground(state: RootState): boolean {
  return state.device.isForeground;
}

export function selectDeviceLocale(state: RootState): DeviceLocale {
  return state.device.locale;
}

/** The server's time. It changes every second, so a component selects a value derived from it. */
export function selectNowMs(state: RootState): number {
  return state.device.nowMs;
}

/** The server's time, truncated to the minute. */
export function selectCurrentMinuteMs(state: RootState): number {
  return Math.floor(state.device.nowMs / MINUTE_MS) * MINUTE_MS;
}
