import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { PinnedActions } from '../../components/PinnedActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';

interface FormScreenProps<Values> {
  title: string;
  form: FormikContextType<Values>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scrolling form with a pinned Save button. */
export function FormScreen<Values>({ title, form, scrollRef, children }: FormScreenProps<Values>) {
  return (
    <FormikProvider value={form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={<ScreenHeader title={title} />}
        footer={
          <PinnedActions>
            <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />
          </PinnedActions>
        }
      >
        {children}
      </ScrollScreen>
    </FormikProvider>
  );
}
