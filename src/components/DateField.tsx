import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Every date is a calendar date, `YYYY-MM-DD`. */
interface DateFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** Replaces the default "2 June 2027". */
  valueText?: string;
  trailing?: ReactNode;
}

function parseOptionalDate(date?: string | null): Date | undefined {
  return date ? parseISO(date) : undefined;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  valueText,
  ...fieldProps
}: DateFieldProps) {
  const date = parseOptionalDate(value) ?? null;
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      value={date}
      valueText={valueText ?? (date ? format(date, 'd MMMM yyyy') : 'Choose a date')}
      initialValue={new Date()}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      onChange={(pickedDate) => onChange(format(pickedDate, 'yyyy-MM-dd'))}
    />
  );
}
