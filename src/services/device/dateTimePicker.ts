import type { ComponentType, ReactNode } from 'react';

export interface PickerTriggerProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** The current value as screen readers announce it. */
  valueText: string;
  value: Date | null;
  /** Where the picker opens while `value` is null. */
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  children: ReactNode;
}

export interface DateTimePicker {
  /** Draws `children` as a control that opens the system's date or time picker. */
  Trigger: ComponentType<PickerTriggerProps>;
}
