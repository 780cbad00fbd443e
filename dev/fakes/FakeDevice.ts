import type {TextFile} from '../../src/platform/FileGateway';
import type {HapticEffect} from '../../src/platform/HapticsGateway';
import type {DeviceLocale} from '../../src/platform/LocaleProvider';
import type {DevicePosition, LocationPermission} from '../../src/platform/LocationGateway';
import type {LocalNotification} from '../../src/platform/PushGateway';
import type {Unsubscribe} from '../../src/platform/Unsubscribe';

/** Something that the app passed to the system or to another app. */
export type Handoff =
  | {type: 'share' | 'copy'; text: string}
  | {type: 'url'; url: string}
  | {type: 'file'; file: TextFile}
  | {type: 'settings'};

interface ScheduledNotification extends LocalNotification {
  fireAtMs: number;
}

/** The state of the operating system. It is plain JSON, so that it can be stored and sent. */
export interface DeviceState {
  /** Null: a position fix never arrives. */
  position: DevicePosition | null;
  /** Only `undetermined` prompts; any other value is the result of a request. */
  locationPermission: LocationPermission | 'undetermined';
  notificationPermission: 'granted' | 'denied' | 'undetermined';
  canScheduleExactly: boolean;
  isConnected: boolean;
  /** When not null, the network monitor reports this value in place of `isConnected`. */
  reportedConnectivity: boolean | null;
  isForeground: boolean;
  /** In the background only. The browser preview then cuts the app's network. */
  isSuspended: boolean;
  locale: DeviceLocale;
  /** The system text size, as a multiplier. Only the browser preview applies it. */
  fontScale: number;
  /** The URL schemes that installed apps handle. */
  urlSchemes: string[];
  pushToken: string | null;
  displayedNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  handoffs: Handoff[];
  /** The name of the cached copy of the last file that was handed to the system. */
  sharedFileName: string | null;
  hapticEffects: HapticEffect[];
}

export type PermissionName = 'location' | 'notifications';
/** Resolves with whether the user allowed the request. */
export type PermissionPrompt = (permissionName: PermissionName) => Promise<boolean>;
type StateListener = (state: DeviceState, previousState: DeviceState) => void;

export const MONTEVIDEO_POSITION: DevicePosition = {lat: -34.9035, lng: -56.1695, accuracyM: 15};

const DEFAULT_DEVICE_STATE: DeviceState = {
  position: MONTEVIDEO_POSITION,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  canScheduleExactly: true,
  isConnected: true,
  reportedConnectivity: null,
  isForeground: true,
  isSuspended: false,
  locale: {
    languageTags: ['en-UY'],
    countryCode: 'UY',
    timeZone: 'America/Montevideo',
    uses24HourClock: true,
  },
  fontScale: 1,
  urlSchemes: ['http', 'https', 'mailto', 'geo', 'maps'],
  pushToken: null,
  displayedNotifications: [],
  scheduledNotifications: [],
  handoffs: [],
  sharedFileName: null,
  hapticEffects: [],
};

/** Holds the state that all fakes of one device share. Tests and the preview panel control it. */
export class FakeDevice {
  state: DeviceState;
  readonly promptPermission: PermissionPrompt;
  private readonly listeners = new Set<StateListener>();

  constructor(
    initialState: Partial<DeviceState> = {},
    promptPermission: PermissionPrompt = () => Promise.resolve(true),
  ) {
    this.state = {...DEFAULT_DEVICE_STATE, ...initialState};
    this.promptPermission = promptPermission;
  }

  setState(changes: Partial<DeviceState>): void {
    const previousState = this.state;
    const state = {...previousState, ...changes};
    state.isSuspended &&= !state.isForeground;
    this.state = state;
    for (const listener of [...this.listeners]) listener(state, previousState);
  }

  subscribe(listener: StateListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Calls `listener` whenever the result of `selectValue` changes. */
  subscribeToValue<Value>(
    selectValue: (state: DeviceState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe {
    return this.subscribe((state, previousState) => {
      if (selectValue(state) !== selectValue(previousState)) listener(selectValue(state));
    });
  }

  recordHandoff(handoff: Handoff): void {
    this.setState({handoffs: [...this.state.handoffs, handoff]});
  }
}
