import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import SystemTimePicker from '../../../src/platform/native/SystemTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

function openPicker(onChange) {
  render(
    <SystemTimePicker
      accessibilityLabel="Start time"
      value={{hour: 2, minute: 30}}
      languageTag="es"
      uses24HourClock
      colorScheme="dark"
      onChange={onChange}
      renderTrigger={openDialog => <Text onPress={openDialog}>02:30</Text>}
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByText('02:30'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('edits the wall-clock time in UTC, whatever the time zone of the device', () => {
  const onChange = jest.fn();
  const picker = openPicker(onChange);
  picker.onValueChange({}, new Date('2001-01-15T23:05:00Z'));

  expect(picker).toMatchObject({mode: 'time', timeZoneName: 'UTC'});
  expect(picker.value.toISOString()).toContain('T02:30');
  expect(onChange.mock.calls).toEqual([[{hour: 23, minute: 5}]]);
});

it('applies the clock format', () => {
  expect(openPicker(jest.fn())).toMatchObject(
    Platform.select({ios: {locale: 'es@hours=h23'}, android: {is24Hour: true}}),
  );
});
