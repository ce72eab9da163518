import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { PickerTriggerProps } from '../../src/services/device/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerText(mode: PickerTriggerProps['mode'], date?: Date | null): string {
  return date ? format(date, PATTERNS[mode]) : '';
}

/** Calls `onChange` when `text` is a complete date or time. */
export function applyPickerText(
  { mode, value, initialValue, onChange }: PickerTriggerProps,
  text: string,
): void {
  const date = parse(text, PATTERNS[mode], value ?? initialValue);
  if (isValid(date)) onChange(date);
}
