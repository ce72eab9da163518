import type { CSSProperties } from 'react';
import { View } from 'react-native';

import type { DateTimePicker, PickerTriggerProps } from '../../src/services/device/dateTimePicker';
import { applyPickerText, formatPickerText } from './pickerText';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
};

/** Covers the field with a transparent HTML input, which opens the browser's own picker. */
function Trigger(props: PickerTriggerProps) {
  const { mode, label, value, minimumDate, maximumDate, children } = props;
  return (
    <View style={{ flex: 1 }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={formatPickerText(mode, value)}
        min={formatPickerText(mode, minimumDate)}
        max={formatPickerText(mode, maximumDate)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => applyPickerText(props, event.currentTarget.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

export const browserDateTimePicker: DateTimePicker = { Trigger };
