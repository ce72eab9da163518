import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { PinnedActions } from './PinnedActions';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface FormScreenProps<Values> {
  title: string;
  form: FormikContextType<Values>;
  submitLabel?: string;
  /** An error that belongs to no single field, shown above the submit button. */
  error?: string;
  headerRight?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scrolling form with a pinned submit button. */
export function FormScreen<Values>({
  title,
  form,
  submitLabel = 'Save',
  error,
  headerRight,
  scrollRef,
  children,
}: FormScreenProps<Values>) {
  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={<ScreenHeader title={title} right={headerRight} />}
        footer={
          <PinnedActions>
            <ErrorText message={error} />
            <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
          </PinnedActions>
        }
      >
        {children}
      </ScrollScreen>
    </FormikProvider>
  );
}
