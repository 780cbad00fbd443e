import type {ScreenRegistry} from '../routes';

export const exploreScreens: ScreenRegistry = {};
