import type { Day } from 'date-fns';
import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

const MONDAY: Day = 1;

export interface LocaleSettings {
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: Day;
  uses24HourClock: boolean;
}

export function useLocale(): LocaleSettings {
  // expo-localization numbers weekdays from 1 (Sunday).
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  return useMemo(
    () => ({
      weekStartsOn: firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY,
      uses24HourClock: uses24hourClock ?? true,
    }),
    [firstWeekday, uses24hourClock],
  );
}
