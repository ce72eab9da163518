import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

import { commentFormSchema, type CommentDraft } from '../../domain/comments';
import type { Comment } from '../../domain/models';
import { DEFAULT_DISPLAY_NAME } from '../../domain/labels';
import { useDraftAutosave } from '../../hooks/useCommentDraft';
import { usePostCommentMutation } from '../../hooks/useComments';
import { useEntitlementQuery } from '../../hooks/useEntitlement';
import { useProfileQuery } from '../../hooks/useProfile';
import { getErrorMessage, getFieldMessages, hasErrorCode } from '../../services/api/apiError';

const EARLIER_VERSION_NOTICE =
  'Your earlier version was posted. Your changes are still here, to send as a new comment.';

export interface ComposerOptions {
  sessionId: string;
  /** The loaded thread. */
  comments: Comment[];
  storedDraft: CommentDraft | null;
}

export function useComposerForm({ sessionId, comments, storedDraft }: ComposerOptions) {
  const profile = useProfileQuery().data;
  const { refresh: refreshEntitlement } = useEntitlementQuery();
  const post = usePostCommentMutation(sessionId);
  const [isNameRequested, setIsNameRequested] = useState(false);
  const [initialValues] = useState(() => storedDraft ?? { id: randomUUID(), text: '' });

  const form = useFormik<CommentDraft>({
    initialValues,
    validationSchema: commentFormSchema,
    async onSubmit() {
      if (profile?.displayName === DEFAULT_DISPLAY_NAME) setIsNameRequested(true);
      else await sendDraft();
    },
  });
  const draft = form.values;
  const saveDraft = useDraftAutosave(sessionId, draft);

  async function sendDraft() {
    form.setStatus(undefined);
    // The id is stored first, so that a retry after a restart repeats it.
    await saveDraft();
    post.mutate(draft, {
      onError(error) {
        if (hasErrorCode(error, 'entitlement_required')) void refreshEntitlement();
      },
    });
  }

  // The reply confirms a post; when the reply is lost, the comment's arrival in the thread does.
  const posted = [post.data, ...comments].find((comment) => comment?.id === draft.id);
  const startNextDraft = useEffectEvent(({ text: postedText }: Comment) => {
    const unsentText = draft.text.trim() === postedText ? '' : draft.text;
    form.resetForm({
      values: { id: randomUUID(), text: unsentText },
      status: unsentText ? EARLIER_VERSION_NOTICE : undefined,
    });
    post.reset();
  });
  useEffect(() => {
    if (posted) startNextDraft(posted);
  }, [posted]);

  const failure =
    post.error && (getFieldMessages(post.error, ['text']).text ?? getErrorMessage(post.error));

  return {
    text: draft.text,
    changeText(text: string) {
      form.setStatus(undefined);
      void form.setFieldValue('text', text);
    },
    error: form.errors.text ?? failure ?? undefined,
    notice: form.status as string | undefined,
    isPosting: form.isSubmitting || post.isPending,
    submit: form.submitForm,
    isNameRequested,
    cancelNameRequest: () => setIsNameRequested(false),
    submitWithSavedName() {
      setIsNameRequested(false);
      void sendDraft();
    },
  };
}
