import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatShortDate } from '../domain/dateFormats';
import type { Program } from '../domain/models';
import { formatTimeOfDay, programPlanSchema, type PlanPreferences } from '../domain/planForm';
import { formatPlanTime } from '../domain/planMessages';
import { listPendingProgramPlans, type PlanInput } from '../domain/plans';
import {
  proposeProgramPlans,
  type ProgramPlanningContext,
  type ProposedPlan,
} from '../domain/programPlanning';
import { formatCount } from '../domain/text';
import { useLocale } from '../hooks/useLocale';
import { useOfferProgramPlanRemoval } from '../hooks/usePlanRemoval';
import { useProgramPlanningContext } from '../hooks/usePlans';
import { usePlanPreferences, useSavePlans } from '../hooks/useSavePlans';
import { useSheetMount } from '../hooks/useSheetMount';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { PlanOptionFields } from './PlanOptionFields';
import { Sheet } from './Sheet';
import { TimeField } from './TimeField';
import { WeekdayPicker } from './WeekdayPicker';

interface PlanProgramSheetProps {
  isVisible: boolean;
  onClose: () => void;
  program: Program;
}

export function PlanProgramSheet({ program, ...sheetProps }: PlanProgramSheetProps) {
  const { isMounted, unmount } = useSheetMount(sheetProps.isVisible);
  const preferences = usePlanPreferences();
  const context = useProgramPlanningContext(program);
  if (!isMounted || !preferences || !context) return null;
  return (
    <ProgramForm
      {...sheetProps}
      context={context}
      preferences={preferences}
      onDismissed={unmount}
    />
  );
}

interface ProgramFormProps extends Omit<PlanProgramSheetProps, 'program'> {
  context: ProgramPlanningContext;
  preferences: PlanPreferences;
  onDismissed: () => void;
}

function ProgramForm({ context: liveContext, preferences, ...sheetProps }: ProgramFormProps) {
  const { uses24HourClock } = useLocale();
  const savePlans = useSavePlans();
  const offerPlanRemoval = useOfferProgramPlanRemoval();
  // Saving empties the proposal, so the closing sheet keeps showing what was submitted.
  const [submittedContext, setSubmittedContext] = useState<ProgramPlanningContext | null>(null);
  const context = submittedContext ?? liveContext;
  const { program, entries, now } = context;

  const { values, errors, setFieldValue, handleSubmit } = useFormik({
    initialValues: preferences,
    validationSchema: programPlanSchema,
    async onSubmit(schedule) {
      const plans = proposeProgramPlans(schedule, { ...liveContext, now: new Date() }).map(
        ({ session, at, missedPlanId }): PlanInput => ({
          id: missedPlanId ?? randomUUID(),
          sessionId: session.id,
          programId: program.id,
          at: at.toISOString(),
          reminderMin: schedule.reminderMin,
          status: 'planned',
        }),
      );
      setSubmittedContext(liveContext);
      const isSaved = await savePlans({
        plans,
        isInCalendar: schedule.isInCalendar,
        preferences: schedule,
        successMessage: `${formatCount(plans.length, 'session')} planned`,
      });
      if (isSaved) sheetProps.onClose();
      else setSubmittedContext(null);
    },
  });

  const proposals = proposeProgramPlans(values, context);
  const pendingCount = listPendingProgramPlans(entries, program.id).length;
  const isEmpty = proposals.length === 0;

  return (
    <Sheet
      {...sheetProps}
      title="Plan my program"
      subtitle={`${program.title} · The next four weeks`}
      footer={
        <Button
          label={isEmpty ? 'Plan sessions' : `Plan ${formatCount(proposals.length, 'session')}`}
          isDisabled={isEmpty}
          isLoading={submittedContext !== null}
          onPress={() => handleSubmit()}
        />
      }
    >
      <WeekdayPicker
        label="Days"
        value={values.weekdays}
        onChange={(weekdays) => setFieldValue('weekdays', weekdays)}
        error={errors.weekdays as string | undefined}
      />
      <TimeField
        label="Time"
        value={values.time}
        valueText={formatTimeOfDay(values.time, uses24HourClock)}
        onChange={(time) => setFieldValue('time', time)}
      />
      <PlanOptionFields values={values} onChange={setFieldValue} />
      {values.weekdays.length > 0 && <ProposalSummary proposals={proposals} now={now} />}
      {pendingCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={`Remove ${formatCount(pendingCount, 'planned session')}`}
          onPress={() => offerPlanRemoval(program.id)}
        />
      )}
    </Sheet>
  );
}

function ProposalSummary({ proposals, now }: { proposals: ProposedPlan[]; now: Date }) {
  const { uses24HourClock } = useLocale();
  const [first, last] = [proposals[0], proposals.at(-1)];
  if (!first || !last) {
    return (
      <Card style={styles.summary}>
        <AppText variant="bodyStrong">Nothing more to plan on these days</AppText>
        <AppText variant="caption">
          The sessions of the next four weeks are already planned, done or not open yet.
        </AppText>
      </Card>
    );
  }
  return (
    <Card variant="hero" style={styles.summary}>
      <AppText variant="overline" color="accent">
        {`First · ${formatPlanTime(first.at, uses24HourClock, now)}`}
      </AppText>
      <AppText variant="bodyStrong">{first.session.title}</AppText>
      {proposals.length > 1 && (
        <AppText variant="caption" color="body">
          {`Then ${proposals.length - 1} more, until ${formatShortDate(last.at, now)}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
});
