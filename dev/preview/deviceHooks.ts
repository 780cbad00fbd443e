import {SECOND_MS} from '@nowish/contract';
import {DateTime} from 'luxon';
import {useCallback, useSyncExternalStore} from 'react';
import type {DeviceLocale} from '../../src/platform/LocaleProvider';
import type {Unsubscribe} from '../../src/platform/Unsubscribe';
import type {DeviceState, FakeDevice} from '../fakes/FakeDevice';

export function useDeviceState(device: FakeDevice): DeviceState {
  const subscribe = useCallback((listener: () => void) => device.subscribe(listener), [device]);
  return useSyncExternalStore(subscribe, () => device.state);
}

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

export function useClockText({timeZone, uses24HourClock}: DeviceLocale): string {
  return useSyncExternalStore(subscribeToSeconds, () =>
    DateTime.now()
      .setZone(timeZone)
      .toFormat(uses24HourClock ? 'HH:mm' : 'h:mm'),
  );
}
