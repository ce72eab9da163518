import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { nativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 5, 2);

it('reports the date chosen in the system picker', () => {
  const onChange = jest.fn();
  render(
    <nativeDateTimePicker.Trigger
      mode="date"
      label="Due date"
      valueText="Choose a date"
      value={null}
      initialValue={new Date(2027, 0, 1)}
      onChange={onChange}
    >
      <Text>Choose a date</Text>
    </nativeDateTimePicker.Trigger>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Due date' }));

  if (Platform.OS === 'android') {
    const [{ onValueChange }] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
    onValueChange({}, PICKED_DATE);
  } else {
    fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});
