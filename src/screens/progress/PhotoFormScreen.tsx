import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/DateField';
import { FormScreen } from '../../components/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { toCalendarDate } from '../../domain/calendarDates';
import { listOptions } from '../../domain/labels';
import {
  createPhotoSchema,
  getPhotoFormValues,
  type PhotoFormValues,
} from '../../domain/photoForm';
import { POSE_LABELS } from '../../domain/photos';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useAddPhotoMutation } from '../../hooks/usePhotos';
import type { StackScreenProps } from '../../navigation/types';
import { colors, radii } from '../../theme';
import { MemoryCachedImage } from './photos/PhotoImage';
import { PrivacyNote } from './photos/PrivacyNote';

const POSE_OPTIONS = listOptions(POSE_LABELS);
const SAVE_ERROR_MESSAGE = 'We couldn’t save this photo. Try again, or choose another one.';

export function PhotoFormScreen({ route, navigation }: StackScreenProps<'PhotoForm'>) {
  const { uri, captureDate } = route.params;
  const { photoFiles } = useServices();
  const { showToast } = useToast();
  const addPhoto = useAddPhotoMutation();
  const { allowLeaving } = useDiscardGuard(true);
  const today = toCalendarDate(useNow());

  // The picker's copy still has its location data. The system clears the cache if this fails.
  useEffect(() => () => void photoFiles.removePickedFile(uri).catch(() => null), [photoFiles, uri]);

  function closeForm() {
    showToast({ message: 'Photo saved' });
    allowLeaving();
    navigation.goBack();
  }

  function savePhoto(details: PhotoFormValues) {
    const createdAt = new Date().toISOString();
    addPhoto.mutate(
      { ...details, id: randomUUID(), createdAt, sourceUri: uri },
      { onSuccess: closeForm, onError: () => form.setSubmitting(false) },
    );
  }

  const form = useFormik({
    initialValues: getPhotoFormValues(captureDate, today),
    validationSchema: createPhotoSchema(today),
    onSubmit: savePhoto,
  });

  return (
    <FormScreen
      title="New photo"
      form={form}
      submitLabel="Save photo"
      error={addPhoto.isError ? SAVE_ERROR_MESSAGE : undefined}
    >
      <View style={styles.preview}>
        <MemoryCachedImage source={uri} contentFit="contain" label="Your new photo" />
      </View>
      <SegmentedControl
        label="Pose"
        isLabelVisible
        options={POSE_OPTIONS}
        value={form.values.pose}
        onChange={(pose) => form.setFieldValue('pose', pose)}
      />
      <DateField
        label="Date"
        value={form.values.date}
        maximumDate={today}
        error={form.errors.date}
        onChange={(date) => form.setFieldValue('date', date)}
      />
      <PrivacyNote />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 170,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
