import type React from 'react';
import type {ColorScheme} from '../types/ColorScheme';

interface WallClockTime {
  hour: number;
  minute: number;
}

/** The system's time control. It edits a wall-clock time; the caller applies the day and the time zone. */
export interface DateTimePickerProps {
  accessibilityLabel: string;
  value: WallClockTime;
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: ColorScheme;
  onChange: (value: WallClockTime) => void;
  /** Renders the button that opens the control on systems where it is a dialog. */
  renderTrigger: (openDialog: () => void) => React.JSX.Element;
}
