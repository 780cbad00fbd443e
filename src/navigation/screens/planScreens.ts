import type {ScreenRegistry} from '../routes';

export const planScreens: ScreenRegistry = {};
