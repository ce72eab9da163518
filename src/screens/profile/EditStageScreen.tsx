import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/FormScreen';
import { StagePicker } from '../../components/StagePicker';
import { useToast } from '../../context/ToastContext';
import { createStageFormSchema, toStageFormValues } from '../../domain/stageForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useSaveStage } from '../../hooks/useSaveStage';
import { useScrollToEnd } from '../../hooks/useScrollToEnd';
import { MemberRecords, type MemberRecordsProps } from './MemberRecords';

const TITLE = 'Edit my stage';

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
  const scrollRef = useScrollToEnd(form.submitCount > 0 && !form.isValid && !form.isSubmitting);

  return (
    <FormScreen title={TITLE} form={form} scrollRef={scrollRef}>
      <AppText color="muted">Your suggestions and dated programs follow your stage.</AppText>
      <StagePicker />
    </FormScreen>
  );
}
