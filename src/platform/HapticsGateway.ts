export type HapticEffect = 'success' | 'selection';

export interface HapticsGateway {
  /** Does nothing when the device has no haptics, or the system has them turned off. */
  play: (effect: HapticEffect) => void;
}
