import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { StagePicker } from '../../components/StagePicker';
import { useToast } from '../../context/ToastContext';
import { createStageFormSchema, toStageFormValues } from '../../domain/stageForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useSaveStage } from '../../hooks/useSaveStage';
import { FormScreen } from './FormScreen';
import { MemberRecords, type MemberRecordsProps } from './MemberRecords';

const TITLE = 'Where are you today?';

export function EditStageScreen() {
  return <MemberRecords title={TITLE}>{(records) => <StageForm {...records} />}</MemberRecords>;
}

function StageForm({ profile, stage }: MemberRecordsProps) {
  const navigation = useNavigation();
  const saveStage = useSaveStage();
  const { showToast } = useToast();
  const now = useNow();
  const [initialValues] = useState(() => toStageFormValues(stage, profile));

  const form = useFormik({
    initialValues,
    validationSchema: createStageFormSchema(now, stage),
    onSubmit: (values) =>
      saveStage(values, () => {
        showToast({ message: 'Stage saved' });
        allowLeaving();
        navigation.goBack();
      }),
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  return (
    <FormScreen title={TITLE} form={form}>
      <AppText color="muted">Your suggestions and dated programs follow your stage.</AppText>
      <StagePicker />
    </FormScreen>
  );
}
