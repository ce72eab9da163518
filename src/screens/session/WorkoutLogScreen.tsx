import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { IconButton } from '../../components/IconButton';
import { LogFields } from '../../components/LogFields';
import { RecordsPlaceholder } from '../../components/RecordsPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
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
  const logsQuery = useRecordsQuery('workoutLogs');
  const profileQuery = useProfileQuery();
  // The form keeps the version it opened, so a sync or a deletion never replaces typed text.
  const [opened, setOpened] = useState<LogFormProps | null>(null);
  const profile = profileQuery.data;
  const log = logsQuery.data?.find(({ id }) => id === route.params.logId);
  if (!opened && log && profile) setOpened({ log, profile });
  if (opened) return <LogForm {...opened} />;

  return (
    <ScrollScreen header={<ScreenHeader title={TITLE} />}>
      <RecordsPlaceholder queries={[logsQuery, profileQuery]}>
        <EmptyState
          title="This entry is gone"
          message="It may have been deleted on another phone."
          action={{
            label: 'See my history',
            onPress: () => navigation.popTo('Tabs', { screen: 'Progress' }),
          }}
        />
      </RecordsPlaceholder>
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
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save changes"
      headerRight={
        <IconButton
          icon="trash-outline"
          label="Delete this entry"
          color="error"
          onPress={deleteLog}
        />
      }
    >
      <LogSummary log={latestLog} areCaloriesHidden={hideBodyMetrics} />
      <LogFields units={units} />
    </FormScreen>
  );
}
