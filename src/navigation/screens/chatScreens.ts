import type {ScreenRegistry} from '../routes';

export const chatScreens: ScreenRegistry = {};
