import type {ThemePreference} from '../types/ColorScheme';

export interface AppearanceGateway {
  /** Sets the theme of the system's views in this app, such as pickers, menus and the share sheet. */
  setColorScheme: (colorScheme: ThemePreference) => void;
}
