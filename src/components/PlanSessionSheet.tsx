import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CalendarDate } from '../domain/calendarDates';
import { formatDayAndDate, formatShortDate } from '../domain/dateFormats';
import { formatMinutes } from '../domain/durations';
import type { PlannedSession, Session } from '../domain/models';
import {
  createPlanSchema,
  formatTimeOfDay,
  getEarliestPlanDate,
  getInitialSlot,
  toInstant,
  toSlot,
  type PlanOptions,
  type PlanPreferences,
  type PlanSlot,
  type PreferredSlot,
} from '../domain/planForm';
import { formatPlanTime, getReminderHint } from '../domain/planMessages';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { useIsPlanInCalendar } from '../hooks/usePlans';
import { useRecordsQuery } from '../hooks/useRecords';
import { usePlanPreferences, useSavePlans } from '../hooks/useSavePlans';
import { useSessionLocks } from '../hooks/useSessionLocks';
import { useSheetMount } from '../hooks/useSheetMount';
import { spacing } from '../theme';
import { Button } from './Button';
import { DateField } from './DateField';
import { ErrorText } from './ErrorText';
import { PlanOptionFields } from './PlanOptionFields';
import { Sheet } from './Sheet';
import { TimeField } from './TimeField';

/** The fields wrap onto two lines when these widths, scaled with the text, do not fit. */
const DATE_FIELD_WIDTH = 195;
const TIME_FIELD_WIDTH = 125;

interface PlanSessionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  session: Session;
  /** The program that the session was opened from. */
  programId?: string;
  /** The plan to edit; without it a new one is made. */
  plan?: PlannedSession;
  initialDate?: CalendarDate;
  /** Called once the sheet has left the screen after a save. */
  onSaved?: (date: CalendarDate) => void;
}

export function PlanSessionSheet(props: PlanSessionSheetProps) {
  const { isMounted, unmount } = useSheetMount(props.isVisible);
  const preferences = usePlanPreferences();
  const isPlanInCalendar = useIsPlanInCalendar(props.plan?.id);
  const opensOn = useSessionLocks().get(props.session.id);
  if (!isMounted || !preferences || isPlanInCalendar === undefined) return null;

  const { plan, initialDate } = props;
  const preferredValues = plan
    ? { ...toSlot(plan.at), reminderMin: plan.reminderMin, isInCalendar: isPlanInCalendar }
    : { ...preferences, date: initialDate };
  return (
    <PlanForm
      {...props}
      preferences={preferences}
      preferredValues={preferredValues}
      opensOn={opensOn}
      onDismissed={unmount}
    />
  );
}

interface PlanFormProps extends PlanSessionSheetProps {
  preferences: PlanPreferences;
  preferredValues: PlanOptions & PreferredSlot;
  opensOn: CalendarDate | undefined;
  onDismissed: () => void;
}

function PlanForm(props: PlanFormProps) {
  const { session, plan, preferences, preferredValues, opensOn, onClose } = props;
  const now = useNow();
  const { uses24HourClock } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { data: logs = [] } = useRecordsQuery('workoutLogs');
  const savePlans = useSavePlans();
  const [savedDate, setSavedDate] = useState<CalendarDate | null>(null);
  // The id is fixed while the form is open, so a repeated save cannot make a second plan.
  const [planId] = useState(() => plan?.id ?? randomUUID());
  const [initialValues] = useState<PlanSlot & PlanOptions>(() => ({
    reminderMin: preferredValues.reminderMin,
    isInCalendar: preferredValues.isInCalendar,
    ...getInitialSlot(preferredValues, opensOn, new Date()),
  }));

  const { values, errors, isSubmitting, setFieldValue, handleSubmit } = useFormik({
    initialValues,
    validationSchema: createPlanSchema(opensOn, () => new Date()),
    async onSubmit({ date, time, reminderMin, isInCalendar }) {
      const at = toInstant({ date, time }).toISOString();
      const programId = plan ? plan.programId : (props.programId ?? null);
      const isSaved = await savePlans({
        plans: [
          { id: planId, sessionId: session.id, programId, at, reminderMin, status: 'planned' },
        ],
        isInCalendar,
        preferences: plan ? undefined : { ...preferences, time, reminderMin, isInCalendar },
        successMessage: `${plan ? 'Plan updated' : 'Planned'}: ${formatPlanTime(at, uses24HourClock, now)}`,
      });
      if (!isSaved) return;
      setSavedDate(date);
      onClose();
    },
  });

  function handleDismissed() {
    props.onDismissed();
    if (savedDate) props.onSaved?.(savedDate);
  }

  const error = errors.date ?? errors.time;
  const reminderHint = error ? undefined : getReminderHint(values, session.id, logs, now);
  const lockText = opensOn ? ` · Opens ${formatShortDate(opensOn, now)}` : '';

  return (
    <Sheet
      isVisible={props.isVisible}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={plan ? 'Change this plan' : 'Plan this session'}
      subtitle={`${session.title} · ${formatMinutes(session.durationSec)}${lockText}`}
      footer={
        <Button
          label="Save plan"
          isLoading={isSubmitting || savedDate !== null}
          onPress={() => handleSubmit()}
        />
      }
    >
      <View style={styles.slot}>
        <View style={styles.fields}>
          <DateField
            label="Date"
            value={values.date}
            valueText={formatDayAndDate(values.date, now)}
            minimumDate={getEarliestPlanDate(opensOn, now)}
            onChange={(date) => setFieldValue('date', date)}
            style={[styles.field, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}
          />
          <TimeField
            label="Time"
            value={values.time}
            valueText={formatTimeOfDay(values.time, uses24HourClock)}
            onChange={(time) => setFieldValue('time', time)}
            style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}
          />
        </View>
        <ErrorText message={error} />
      </View>
      <PlanOptionFields values={values} onChange={setFieldValue} reminderHint={reminderHint} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
