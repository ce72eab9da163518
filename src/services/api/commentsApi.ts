import type { AxiosInstance } from 'axios';

import type { CommentAction, CommentDraft } from '../../domain/comments';
import type { Comment, CommentPage, UserBlock } from '../../domain/models';

/** Returns the page older than the cursor `before`, or the newest page. */
export async function fetchCommentPage(
  client: AxiosInstance,
  sessionId: string,
  before?: string,
): Promise<CommentPage> {
  const path = `/sessions/${encodeURIComponent(sessionId)}/comments`;
  return (await client.get<CommentPage>(path, { params: { before } })).data;
}

/**
 * Refetches the newest page, extended back to the first comment of `loadedPage`. The page keeps its
 * cursor, so new comments displace no loaded comment from it or from the older pages.
 */
export async function refetchNewestPage(
  client: AxiosInstance,
  sessionId: string,
  loadedPage: CommentPage | undefined,
): Promise<CommentPage> {
  let page = await fetchCommentPage(client, sessionId);
  const boundary = loadedPage?.comments[0];
  if (!boundary) return page;

  // Compares times, because the boundary comment is absent once its author is blocked.
  const isAfterBoundary = ({ id, createdAt }: Comment) =>
    id !== boundary.id && createdAt >= boundary.createdAt;
  while (page.olderCursor !== null && page.comments.every(isAfterBoundary)) {
    const olderPage = await fetchCommentPage(client, sessionId, page.olderCursor);
    page = { ...olderPage, comments: [...olderPage.comments, ...page.comments] };
  }

  const boundaryIndex = page.comments.findIndex(({ id }) => id === boundary.id);
  if (boundaryIndex <= 0 || loadedPage.olderCursor === null) return page;
  return {
    ...page,
    comments: page.comments.slice(boundaryIndex),
    olderCursor: loadedPage.olderCursor,
  };
}

/** For a repeated `draft.id`, returns the comment that the first request stored, with its text. */
export async function postComment(
  client: AxiosInstance,
  sessionId: string,
  draft: CommentDraft,
): Promise<Comment> {
  const path = `/sessions/${encodeURIComponent(sessionId)}/comments`;
  return (await client.post<Comment>(path, { id: draft.id, text: draft.text.trim() })).data;
}

export function sendCommentAction(
  client: AxiosInstance,
  action: CommentAction,
  { id, authorId }: Comment,
): Promise<unknown> {
  switch (action) {
    case 'delete':
      return client.delete(`/comments/${id}`);
    case 'hide':
      return client.post(`/comments/${id}/hide`);
    case 'report':
      return client.post(`/comments/${id}/report`);
    case 'block':
      return client.post('/user-blocks', { userId: authorId });
  }
}

export async function fetchUserBlocks(client: AxiosInstance): Promise<UserBlock[]> {
  return (await client.get<UserBlock[]>('/user-blocks')).data;
}

export async function deleteUserBlock(client: AxiosInstance, userId: string): Promise<void> {
  await client.delete(`/user-blocks/${userId}`);
}
