import { FormikProvider, useFormik } from 'formik';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { useRequiredAccount } from '../../context/AuthContext';
import { authorNameFormSchema } from '../../domain/comments';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useUpdateRecordMutation } from '../../hooks/useRecords';

interface AuthorNameSheetProps {
  isVisible: boolean;
  onClose(): void;
  onSaved(): void;
}

/** Replaces the default display name before a member's first comment. */
export function AuthorNameSheet({ isVisible, onClose, onSaved }: AuthorNameSheetProps) {
  const { user } = useRequiredAccount();
  const updateProfile = useUpdateRecordMutation('profiles');
  const attemptSave = useAttemptSave();
  const form = useFormik({
    initialValues: { displayName: '' },
    validationSchema: authorNameFormSchema,
    async onSubmit({ displayName }) {
      const fields = { id: user.id, displayName: displayName.trim() };
      if (await attemptSave(() => updateProfile.mutateAsync(fields))) onSaved();
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="What shall we call you?"
      subtitle="Members and coaches see this name beside your comments."
      footer={
        <Button label="Save and post" onPress={form.submitForm} isLoading={form.isSubmitting} />
      }
    >
      <FormikProvider value={form}>
        <FormTextField
          name="displayName"
          label="Display name"
          icon="person-outline"
          hint="A first name or a nickname is fine."
          autoCapitalize="words"
          autoComplete="given-name"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Sheet>
  );
}
