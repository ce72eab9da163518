import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** A date without a daylight-saving change, so that every time of day exists on it. */
const REFERENCE_DATE = '2001-01-15';

interface TimeFieldProps extends FieldFrameProps {
  /** A local time of day, `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  /** `value` in the phone's clock format. */
  valueText?: string;
}

export function TimeField({ value, onChange, valueText = value, ...fieldProps }: TimeFieldProps) {
  const date = parseISO(`${REFERENCE_DATE}T${value}`);
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      value={date}
      initialValue={date}
      valueText={valueText}
      onChange={(pickedDate) => onChange(format(pickedDate, 'HH:mm'))}
    />
  );
}
