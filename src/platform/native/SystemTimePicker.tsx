import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type React from 'react';
import {Platform} from 'react-native';
import type {DateTimePickerProps} from '../DateTimePicker';

export default function SystemTimePicker({
  accessibilityLabel,
  value,
  languageTag,
  uses24HourClock,
  colorScheme,
  onChange,
  renderTrigger,
}: DateTimePickerProps): React.JSX.Element {
  // The control edits an instant. A fixed day in UTC has every wall-clock time exactly once.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2001, 0, 15, value.hour, value.minute)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({hour: date.getUTCHours(), minute: date.getUTCMinutes()}),
  } as const;

  if (Platform.OS === 'android') {
    return renderTrigger(() =>
      DateTimePickerAndroid.open({...pickerProps, is24Hour: uses24HourClock}),
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      locale={`${languageTag}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
      themeVariant={colorScheme}
    />
  );
}
