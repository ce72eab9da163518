import { Formik } from 'formik';

import type { Profile, Stage } from '../domain/models';
import {
  createStageFormSchema,
  type StageFormValues,
  toStageFormValues,
} from '../domain/stageForm';
import type { DatedStageName } from '../domain/weekLocks';
import { useNow } from '../hooks/useNow';
import { useProfileQuery, useStageQuery } from '../hooks/useProfile';
import { useSheetMount } from '../hooks/useSheetMount';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { StageFields } from './StageFields';

interface StageDateSheetProps {
  stageName: DatedStageName;
  title: string;
  subtitle: string;
  submitLabel: string;
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (values: StageFormValues) => Promise<void>;
}

/** Asks for the date of a stage that the user is moving to. */
export function StageDateSheet(props: StageDateSheetProps) {
  const { isMounted, unmount } = useSheetMount(props.isVisible);
  const stage = useStageQuery().data;
  const profile = useProfileQuery().data;
  if (!isMounted || !stage || !profile) return null;
  return <StageDateForm {...props} stage={stage} profile={profile} onDismissed={unmount} />;
}

function StageDateForm({
  stageName,
  stage,
  profile,
  submitLabel,
  onSubmit,
  ...sheetProps
}: StageDateSheetProps & { stage: Stage; profile: Profile; onDismissed: () => void }) {
  const now = useNow();
  return (
    <Formik<StageFormValues>
      enableReinitialize
      initialValues={{ ...toStageFormValues(stage, profile), stage: stageName }}
      validationSchema={createStageFormSchema(now)}
      onSubmit={onSubmit}
    >
      {({ submitForm, isSubmitting }) => (
        <Sheet
          {...sheetProps}
          footer={
            <>
              <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
              <Button variant="text" label="Cancel" onPress={sheetProps.onClose} />
            </>
          }
        >
          <StageFields />
        </Sheet>
      )}
    </Formik>
  );
}
