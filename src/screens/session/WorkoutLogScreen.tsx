import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LogFields } from '../../components/LogFields';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonList } from '../../components/Skeleton';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import {
  createLogFormSchema,
  getLogFormValues,
  parseLogFormValues,
  type LogFormValues,
} from '../../domain/logForm';
import type { Profile, WorkoutLog } from '../../domain/models';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileQuery } from '../../hooks/useProfile';
import {
  useRecordsQuery,
  useRemoveRecordsMutation,
  useSaveRecordsMutation,
} from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigation/types';
import { LogSummary } from './LogSummary';

const TITLE = 'Your session';

export function WorkoutLogScreen({ navigation, route }: StackScreenProps<'WorkoutLog'>) {
  const { data: logs, isError, refetch } = useRecordsQuery('workoutLogs');
  const profile = useProfileQuery().data;
  // The form keeps the version it opened, so a sync or a deletion never replaces typed text.
  const [opened, setOpened] = useState<LogFormProps | null>(null);
  const log = logs?.find(({ id }) => id === route.params.logId);
  if (!opened && log && profile) setOpened({ log, profile });
  if (opened) return <LogForm {...opened} />;

  return (
    <ScrollScreen header={<ScreenHeader title={TITLE} />}>
      {isError && <ErrorState message="Please try again." onRetry={refetch} />}
      {!isError && (!logs || log) && <SkeletonList rowCount={2} />}
      {logs && !log && (
        <EmptyState
          title="This entry is gone"
          message="It may have been deleted on another phone."
          action={{
            label: 'See my history',
            onPress: () => navigation.popTo('Tabs', { screen: 'Progress' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}

interface LogFormProps {
  log: WorkoutLog;
  profile: Profile;
}

function LogForm({ log, profile: { units, hideBodyMetrics } }: LogFormProps) {
  const navigation = useNavigation();
  const saveLogs = useSaveRecordsMutation('workoutLogs');
  const removeLogs = useRemoveRecordsMutation('workoutLogs');
  const latestLog = useRecordsQuery('workoutLogs').data?.find(({ id }) => id === log.id) ?? log;
  const attemptSave = useAttemptSave();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  const form = useFormik({
    initialValues: getLogFormValues(units, log),
    validationSchema: createLogFormSchema(units, log),
    onSubmit: saveLog,
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  async function leaveAfterWrite(write: () => Promise<void>, successMessage: string) {
    if (!(await attemptSave(write))) return;
    showToast({ message: successMessage });
    allowLeaving();
    navigation.goBack();
  }

  function saveLog(values: LogFormValues) {
    const editedLog = { ...latestLog, ...parseLogFormValues(values, units, log) };
    return leaveAfterWrite(() => saveLogs.mutateAsync([editedLog]), 'Changes saved');
  }

  async function deleteLog() {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: 'It will no longer count in your history, stats or programs.',
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await leaveAfterWrite(() => removeLogs.mutateAsync([log.id]), 'Entry deleted');
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={TITLE}
          right={
            <IconButton
              icon="trash-outline"
              label="Delete this entry"
              color="error"
              onPress={deleteLog}
            />
          }
        />
      }
      footer={
        <PinnedActions>
          <Button label="Save changes" onPress={form.submitForm} isLoading={form.isSubmitting} />
        </PinnedActions>
      }
    >
      <LogSummary log={latestLog} areCaloriesHidden={hideBodyMetrics} />
      <FormikProvider value={form}>
        <LogFields units={units} />
      </FormikProvider>
    </ScrollScreen>
  );
}
