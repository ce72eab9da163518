import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { ErrorText } from '../../components/ErrorText';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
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
      { onSuccess: closeForm, onError: () => setSubmitting(false) },
    );
  }

  const { values, errors, isSubmitting, setFieldValue, setSubmitting, submitForm } = useFormik({
    initialValues: getPhotoFormValues(captureDate, today),
    validationSchema: createPhotoSchema(today),
    onSubmit: savePhoto,
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="New photo" />}
      footer={
        <PinnedActions>
          {addPhoto.isError && <ErrorText message={SAVE_ERROR_MESSAGE} />}
          <Button label="Save photo" isLoading={isSubmitting} onPress={submitForm} />
        </PinnedActions>
      }
    >
      <View style={styles.preview}>
        <MemoryCachedImage source={uri} contentFit="contain" label="Your new photo" />
      </View>
      <SegmentedControl
        label="Pose"
        isLabelVisible
        options={POSE_OPTIONS}
        value={values.pose}
        onChange={(pose) => setFieldValue('pose', pose)}
      />
      <DateField
        label="Date"
        value={values.date}
        maximumDate={today}
        error={errors.date}
        onChange={(date) => setFieldValue('date', date)}
      />
      <PrivacyNote />
    </ScrollScreen>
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
