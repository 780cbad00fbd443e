import {SECOND_MS} from '@nowish/contract';
import type {PositionResult} from '../../platform/LocationGateway';
import {createRequest} from '../requests/createRequest';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

export const requestLocationPermission = createRequest('location/requestPermission', ({platform}) =>
  platform.locationGateway.requestPermission(),
);

/** Never prompts. Resolves with `unavailable` after `POSITION_TIMEOUT_MS`. */
export const fetchDevicePosition = createRequest('location/fetchPosition', ({platform}) => {
  let timer: ReturnType<typeof setTimeout>;
  return Promise.race([
    platform.locationGateway.getCurrentPosition(POSITION_TIMEOUT_MS),
    new Promise<PositionResult>(resolve => {
      timer = setTimeout(() => resolve({status: 'unavailable'}), POSITION_TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));
});
