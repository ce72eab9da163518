import { applyCommentAction, type CommentDraft } from '../../domain/comments';
import type { Comment, CommentPage } from '../../domain/models';
import type { Collection, DocumentStore } from '../database/documentStore';

/** Each thread's newest page as last seen, for offline reading. The key is the session id. */
export const COMMENT_PAGES: Collection<CommentPage & { sessionId: string }> = {
  name: 'commentPages',
  scope: 'account',
};

/** The key is the session id. */
export const COMMENT_DRAFTS: Collection<CommentDraft> = { name: 'commentDrafts', scope: 'account' };

export function storeDraft(
  documents: DocumentStore,
  sessionId: string,
  draft: CommentDraft,
): Promise<void> {
  return draft.text === ''
    ? documents.remove(COMMENT_DRAFTS, sessionId)
    : documents.put(COMMENT_DRAFTS, draft, sessionId);
}

/** Removes the comments of `target`'s author from the stored page of every thread. */
export async function removeStoredAuthor(documents: DocumentStore, target: Comment): Promise<void> {
  for (const page of await documents.list(COMMENT_PAGES)) {
    const comments = applyCommentAction(page.comments, 'block', target);
    if (comments.length < page.comments.length) {
      await documents.put(COMMENT_PAGES, { ...page, comments }, page.sessionId);
    }
  }
}
