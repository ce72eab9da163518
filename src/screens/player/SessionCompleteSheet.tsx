import { enUS } from 'date-fns/locale/en-US';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { LogFields } from '../../components/LogFields';
import { Sheet } from '../../components/Sheet';
import { StatRow } from '../../components/StatRow';
import { calculateCalories, describeCalories, hasCalories } from '../../domain/calories';
import { formatTimer } from '../../domain/durations';
import {
  createLogFormSchema,
  getLogFormValues,
  parseLogFormValues,
  type LogDetails,
} from '../../domain/logForm';
import type { Profile } from '../../domain/models';
import { DEFAULT_DISPLAY_NAME } from '../../domain/labels';
import { useProfileQuery } from '../../hooks/useProfile';
import { useRecordsQuery } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { usePlayer, usePlayerState } from './PlayerContext';

interface SessionCompleteSheetProps {
  onSave(details: LogDetails): Promise<void>;
  onDirtyChange(isDirty: boolean): void;
}

/** The form outlives the sheet, so that "Keep going" loses nothing that was typed. */
export function SessionCompleteSheet({ onSave, onDirtyChange }: SessionCompleteSheetProps) {
  const { controller, session, isTouchLocked, isLandscape } = usePlayer();
  const isOpen = usePlayerState(({ prompt }) => prompt === 'summary');
  const hasEnded = usePlayerState(({ status }) => status === 'ended');
  const logId = usePlayerState(({ progress }) => progress.logId);
  const storedLog = useRecordsQuery('workoutLogs').data?.find(({ id }) => id === logId);
  const profile = useProfileQuery().data ?? null;
  const units = profile?.units ?? 'metric';

  const form = useFormik({
    initialValues: getLogFormValues(units, storedLog),
    enableReinitialize: true,
    validationSchema: createLogFormSchema(units, storedLog),
    onSubmit: (values) => onSave(parseLogFormValues(values, units, storedLog)),
  });

  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);
  useEffect(() => {
    if (isOpen) void notificationAsync(NotificationFeedbackType.Success);
  }, [isOpen]);

  function keepGoing() {
    controller.closePrompt();
    controller.play();
  }

  const hasName = profile !== null && profile.displayName !== DEFAULT_DISPLAY_NAME;
  const title = hasName ? `Well done, ${profile.displayName}` : 'Well done';
  const footer = (
    <View style={isLandscape ? styles.landscapeActions : styles.actions}>
      <Button
        label="Save my session"
        size={isLandscape ? 'small' : 'regular'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        style={isLandscape && styles.fill}
      />
      {!hasEnded && (
        <Button
          label="Keep going"
          variant="text"
          onPress={keepGoing}
          style={isLandscape && styles.fill}
        />
      )}
    </View>
  );

  return (
    <Sheet
      isVisible={isOpen && !isTouchLocked}
      onClose={controller.closePrompt}
      title={title}
      isTitleHidden
      footer={footer}
    >
      <View style={styles.heading}>
        <IconCircle icon="checkmark" size={56} />
        <View style={styles.fill}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">{session.title}</AppText>
        </View>
      </View>
      <SessionFigures profile={profile} />
      <FormikProvider value={form}>
        <LogFields units={units} />
      </FormikProvider>
    </Sheet>
  );
}

/** Apart from the form, because the figures go on counting while the video plays. */
function SessionFigures({ profile }: { profile: Profile | null }) {
  const { session } = usePlayer();
  const activeSec = usePlayerState(({ progress }) => Math.round(progress.activeSec));
  const logId = usePlayerState(({ progress }) => progress.logId);
  const otherLogs = useRecordsQuery('workoutLogs').data?.filter(({ id }) => id !== logId) ?? [];

  const stats = [{ value: formatTimer(activeSec), label: 'Active time' }];
  if (profile && !profile.hideBodyMetrics && hasCalories(session)) {
    stats.push(describeCalories(calculateCalories(session, profile.weightKg, activeSec)));
  }
  stats.push({ value: enUS.localize.ordinalNumber(otherLogs.length + 1), label: 'Session' });
  return <StatRow stats={stats} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  actions: { gap: spacing.xs },
  landscapeActions: { flexDirection: 'row-reverse', gap: spacing.md },
});
