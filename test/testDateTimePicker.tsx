import { TextInput } from 'react-native';

import { applyPickerText, formatPickerText } from '../dev/standIns/pickerText';
import type { DateTimePicker, PickerTriggerProps } from '../src/services/device/dateTimePicker';

/** Set it with `fireEvent.changeText(screen.getByLabelText(label), '2027-06-02')`, or `'08:00'`. */
function Trigger(props: PickerTriggerProps) {
  return (
    <>
      {props.children}
      <TextInput
        aria-label={props.label}
        value={formatPickerText(props.mode, props.value)}
        onChangeText={(text) => applyPickerText(props, text)}
      />
    </>
  );
}

export const testDateTimePicker: DateTimePicker = { Trigger };
