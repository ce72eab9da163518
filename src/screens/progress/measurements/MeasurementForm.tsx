import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FormScreen } from '../../../components/FormScreen';
import { IconButton } from '../../../components/IconButton';
import { useDialog } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { toCalendarDate } from '../../../domain/calendarDates';
import { formatLongDate } from '../../../domain/dateFormats';
import {
  createMeasurementSchema,
  EMPTY_FORM_ERROR_PATH,
  getMeasurementFormValues,
  parseMeasurementFormValues,
  type MeasurementFormValues,
} from '../../../domain/measurementForm';
import { getWeightToOffer } from '../../../domain/measurements';
import type { Measurement, Profile } from '../../../domain/models';
import { useAttemptSave } from '../../../hooks/useAttemptSave';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useNow } from '../../../hooks/useNow';
import { useRemoveRecordsMutation, useSaveRecordsMutation } from '../../../hooks/useRecords';
import { MeasurementFields } from './MeasurementFields';
import { useWeightOffer } from './useWeightOffer';

interface MeasurementFormProps {
  /** The entry to edit; undefined for a new one. */
  stored: Measurement | undefined;
  measurements: Measurement[];
  profile: Profile;
}

export function MeasurementForm({ stored, measurements, profile }: MeasurementFormProps) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const attemptSave = useAttemptSave();
  const saveMeasurements = useSaveRecordsMutation('measurements');
  const removeMeasurements = useRemoveRecordsMutation('measurements');
  const offerWeight = useWeightOffer(profile);
  const today = toCalendarDate(useNow());
  const [id] = useState(() => stored?.id ?? randomUUID());
  // A change of units that syncs from another phone must not reinterpret the typed numbers.
  const [preferences] = useState(profile);
  const [initialValues] = useState(() => getMeasurementFormValues(profile.units, today, stored));

  const form = useFormik({
    initialValues,
    validationSchema: createMeasurementSchema(preferences, today, stored),
    onSubmit: (values) => saveEntry(values),
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  function closeForm(message: string) {
    showToast({ message });
    allowLeaving();
    navigation.goBack();
  }

  async function saveEntry(values: MeasurementFormValues): Promise<void> {
    const entry = { id, ...parseMeasurementFormValues(values, preferences.units, stored) };
    if (!(await attemptSave(() => saveMeasurements.mutateAsync([entry])))) return;
    Keyboard.dismiss();
    const weightKg = getWeightToOffer(entry, measurements, profile.weightKg);
    closeForm('Entry saved');
    if (weightKg !== null) await offerWeight(weightKg);
  }

  async function deleteEntry({ date }: Measurement) {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: `Your entry of ${formatLongDate(date)} will be removed.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await attemptSave(() => removeMeasurements.mutateAsync([id]))) closeForm('Entry deleted');
  }

  const deleteButton = stored && (
    <IconButton icon="trash-outline" label="Delete entry" onPress={() => deleteEntry(stored)} />
  );
  const emptyFormError: string | undefined = getIn(form.errors, EMPTY_FORM_ERROR_PATH);

  return (
    <FormScreen
      title={stored ? 'Edit entry' : 'New entry'}
      form={form}
      headerRight={deleteButton}
      error={form.submitCount > 0 ? emptyFormError : undefined}
    >
      <MeasurementFields preferences={preferences} today={today} />
    </FormScreen>
  );
}
