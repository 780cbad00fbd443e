import type {Coordinates} from '@nowish/contract';

/** `blocked`: the system shows no further prompt, so only system settings can grant it. */
export type LocationPermission = 'granted' | 'denied' | 'blocked' | 'servicesDisabled';

export interface DevicePosition extends Coordinates {
  accuracyM: number;
}

export type PositionResult =
  | {status: 'located'; position: DevicePosition}
  | {status: 'permissionDenied' | 'servicesDisabled' | 'unavailable'};

export interface LocationGateway {
  /** Shows the system prompt when the system still allows one. Approximate location counts as granted. */
  requestPermission: () => Promise<LocationPermission>;
  /** Never prompts. `timeoutMs` is a hint to the system, so the caller enforces its own timeout. */
  getCurrentPosition: (timeoutMs: number) => Promise<PositionResult>;
}
