import { useField, useFormikContext } from 'formik';

import { toCalendarDate } from '../domain/calendarDates';
import { AUDIENCE_LABELS, listOptions, USER_LEVEL_OPTIONS } from '../domain/labels';
import { getDueDateRange } from '../domain/profileValidation';
import type { StageFormValues } from '../domain/stageForm';
import { getPostpartumWeek, getPregnancyWeek } from '../domain/stageWeeks';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useNow } from '../hooks/useNow';
import { Badge } from './Badge';
import { ChipField } from './ChipField';
import { DateField } from './DateField';

const DELIVERY_TYPE_OPTIONS = [
  { value: 'vaginal', label: 'Vaginal' },
  { value: 'caesarean', label: 'Caesarean' },
  { value: '', label: 'Rather not say' },
] as const;

/** The fields of the chosen stage. Belongs inside a Formik form that holds StageFormValues. */
export function StageFields() {
  const { values, setFieldValue } = useFormikContext<StageFormValues>();
  const now = useNow();

  switch (values.stage) {
    case 'pregnant': {
      const { min, max } = getDueDateRange(now);
      return (
        <StageDateField
          name="dueDate"
          label="Due date"
          minimumDate={min}
          maximumDate={max}
          getWeek={(date) => getPregnancyWeek(date, now)}
        />
      );
    }
    case 'postpartum':
      return (
        <>
          <StageDateField
            name="birthDate"
            label="Birth date"
            maximumDate={toCalendarDate(now)}
            getWeek={(date) => getPostpartumWeek(date, now)}
          />
          <ChipField
            label="Type of birth (optional)"
            options={DELIVERY_TYPE_OPTIONS}
            value={values.deliveryType}
            onChange={(deliveryType) => setFieldValue('deliveryType', deliveryType)}
          />
        </>
      );
    case 'general':
      return (
        <>
          <ChipField
            label="Your level"
            options={USER_LEVEL_OPTIONS}
            value={values.level}
            onChange={(level) => setFieldValue('level', level)}
          />
          <ChipField
            label="Sessions for"
            options={listOptions(AUDIENCE_LABELS)}
            value={values.preferredAudience}
            onChange={(audience) => setFieldValue('preferredAudience', audience)}
          />
        </>
      );
    default:
      return null;
  }
}

interface StageDateFieldProps {
  name: 'dueDate' | 'birthDate';
  label: string;
  minimumDate?: string;
  maximumDate: string;
  getWeek: (date: string) => number;
}

function StageDateField({ name, getWeek, ...dateFieldProps }: StageDateFieldProps) {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  const hasLargeText = useHasLargeText();
  const weekText = value && !error ? `Week ${getWeek(value)}` : undefined;
  return (
    <DateField
      {...dateFieldProps}
      value={value || null}
      onChange={(date) => setValue(date)}
      trailing={weekText && !hasLargeText ? <Badge label={weekText} /> : undefined}
      hint={hasLargeText ? weekText : undefined}
      error={touched || value ? error : undefined}
    />
  );
}
