import type { Day } from 'date-fns';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAYS_PER_WEEK, getWeekStart, listWeekDays, toLocalDate } from '../domain/calendarDates';
import { formatShortWeekday, formatWeekday } from '../domain/dateFormats';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ErrorText } from './ErrorText';

interface WeekdayPickerProps {
  label: string;
  /** 0 is Sunday. */
  value: readonly Day[];
  onChange: (weekdays: Day[]) => void;
  error?: string;
}

export function WeekdayPicker({ label, value, onChange, error }: WeekdayPickerProps) {
  const dates = listWeekDays(getWeekStart(useNow(), useLocale().weekStartsOn));
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width - 2 * spacing.gutter >= DAYS_PER_WEEK * sizes.touchTarget * fontScale;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="group" aria-label={label} style={fitsOneRow ? styles.row : styles.grid}>
        {dates.map((date) => {
          const weekday = toLocalDate(date).getDay() as Day;
          const isSelected = value.includes(weekday);
          return (
            <Chip
              key={date}
              role="checkbox"
              label={formatShortWeekday(date)}
              accessibilityLabel={formatWeekday(date)}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday])
              }
              style={[styles.day, !fitsOneRow && styles.gridDay]}
            />
          );
        })}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xxs },
  gridDay: { minWidth: '23%' },
});
