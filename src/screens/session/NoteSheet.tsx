import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../context/ToastContext';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/logForm';
import type { Session } from '../../domain/models';
import { countCodePoints } from '../../domain/text';
import { useAttemptSave } from '../../hooks/useAttemptSave';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useRemoveRecordsMutation, useSaveRecordsMutation } from '../../hooks/useRecords';

const FORM_SCHEMA = object({ text: noteSchema });

interface NoteSheetProps {
  session: Session;
  storedText: string;
  isVisible: boolean;
  onClose: () => void;
  onDismissed: () => void;
}

/** Saving an empty note deletes it. */
export function NoteSheet({
  session,
  storedText,
  isVisible,
  onClose,
  onDismissed,
}: NoteSheetProps) {
  const saveNotes = useSaveRecordsMutation('sessionNotes');
  const removeNotes = useRemoveRecordsMutation('sessionNotes');
  const attemptSave = useAttemptSave();
  const { showToast } = useToast();
  const [initialValues] = useState({ text: storedText });

  async function saveNote(values: { text: string }) {
    const text = values.text.trim();
    if (text === initialValues.text) return onClose();
    const isSaved = await attemptSave(() =>
      text
        ? saveNotes.mutateAsync([{ id: session.id, text }])
        : removeNotes.mutateAsync([session.id]),
    );
    if (!isSaved) return;
    showToast({ message: text ? 'Note saved' : 'Note removed' });
    onClose();
  }

  const form = useFormik({
    initialValues,
    initialTouched: { text: true },
    validationSchema: FORM_SCHEMA,
    onSubmit: saveNote,
  });
  const confirmDiscard = useConfirmDiscard(form.dirty && isVisible);

  async function handleClose() {
    if (await confirmDiscard()) onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      onDismissed={onDismissed}
      title="Your note"
      subtitle={session.title}
      footer={<Button label="Save note" onPress={form.submitForm} isLoading={form.isSubmitting} />}
    >
      <FormikProvider value={form}>
        <FormTextField
          name="text"
          label="Personal note"
          isLabelHidden
          placeholder="Loads, a variation, what to have to hand…"
          hint={`${countCodePoints(form.values.text.trim())} of ${MAX_NOTE_LENGTH} characters`}
          multiline
          autoFocus
        />
      </FormikProvider>
    </Sheet>
  );
}
