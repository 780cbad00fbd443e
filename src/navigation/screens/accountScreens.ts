import type {ScreenRegistry} from '../routes';

export const guestScreens: ScreenRegistry = {};
export const profileSetupScreens: ScreenRegistry = {};
export const accountScreens: ScreenRegistry = {};
