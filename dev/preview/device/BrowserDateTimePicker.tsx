import type React from 'react';
import type {DateTimePickerProps} from '../../../src/platform/DateTimePicker';

export default function BrowserDateTimePicker({
  accessibilityLabel,
  value,
  languageTag,
  colorScheme,
  onChange,
}: DateTimePickerProps): React.JSX.Element {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={accessibilityLabel}
      lang={languageTag}
      style={{colorScheme}}
      value={[value.hour, value.minute].map(part => String(part).padStart(2, '0')).join(':')}
      onChange={event => {
        const time = event.target.valueAsDate;
        if (time) onChange({hour: time.getUTCHours(), minute: time.getUTCMinutes()});
      }}
    />
  );
}
