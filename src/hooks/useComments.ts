import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useRequiredAccount } from '../context/AuthContext';
import { applyCommentAction, type CommentAction, type CommentDraft } from '../domain/comments';
import type { Comment, CommentPage } from '../domain/models';
import {
  fetchCommentPage,
  postComment,
  refetchNewestPage,
  sendCommentAction,
} from '../services/api/commentsApi';
import { COMMENT_PAGES, removeStoredAuthor } from '../services/comments/commentStorage';
import { restartQueries } from './localQueries';
import { useDocumentQuery } from './useDocuments';
import { useLiveEvents } from './useLiveEvents';

/** The newest page comes first; within a page, the oldest comment does. */
type ThreadData = InfiniteData<CommentPage>;

const getThreadKey = (sessionId: string) => ['comments', sessionId];

export interface CommentThread {
  /** Newest first. Undefined until the server or the stored page has supplied them. */
  comments: Comment[] | undefined;
  commentCount: number | undefined;
  /** The last request's failure. `comments` stays readable beside it. */
  error: Error | null;
  isFetching: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): Promise<unknown>;
  refresh(): Promise<unknown>;
}

/** Reads a thread and refetches its loaded pages on each live event. */
export function useCommentThreadQuery(sessionId: string): CommentThread {
  const { client, documents, live } = useRequiredAccount();
  const queryClient = useQueryClient();
  const queryKey = getThreadKey(sessionId);
  const storedPage = useDocumentQuery(COMMENT_PAGES, sessionId).data;

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }): Promise<CommentPage> => {
      if (pageParam !== null) return fetchCommentPage(client, sessionId, pageParam);
      const loadedPage = queryClient.getQueryData<ThreadData>(queryKey)?.pages[0];
      return refetchNewestPage(client, sessionId, loadedPage);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.olderCursor,
    // Reopening the thread then requests one page, however many were loaded before.
    gcTime: 0,
  });

  useEffect(() => live.watchThread(sessionId), [live, sessionId]);
  useLiveEvents((event) => {
    const isChanged = event.type === 'commentsChanged' && event.sessionId === sessionId;
    if (isChanged || event.type === 'ready') void restartQueries(queryClient, queryKey);
  });

  const pages = query.data?.pages;
  const newestPage = pages?.[0];
  useEffect(() => {
    if (!newestPage) return;
    // The offline copy is optional, and a forced sign-out closes the database before the unmount.
    documents.put(COMMENT_PAGES, { ...newestPage, sessionId }, sessionId).catch(() => undefined);
  }, [documents, newestPage, sessionId]);

  const fallbackPage = pages ? undefined : storedPage;
  const comments = useMemo(
    () => (fallbackPage ? [fallbackPage] : pages)?.flatMap((page) => [...page.comments].reverse()),
    [fallbackPage, pages],
  );

  async function loadOlder() {
    // Awaits a refetch in progress: cancelling it could leave a hidden comment's text loaded.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    return query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    comments,
    commentCount: (newestPage ?? fallbackPage)?.commentCount,
    error: query.error,
    isFetching: query.isFetching,
    hasOlder: query.hasNextPage,
    isLoadingOlder: query.isFetchingNextPage,
    loadOlder,
    refresh: query.refetch,
  };
}

/** Returns a function that shows an accepted change at once, then refetches the thread. */
function useThreadUpdate(sessionId: string) {
  const queryClient = useQueryClient();
  const queryKey = getThreadKey(sessionId);
  return async (updateComments: (comments: Comment[], pageIndex: number) => Comment[]) => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ThreadData>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, pageIndex) => ({
            ...page,
            comments: updateComments(page.comments, pageIndex),
          })),
        },
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function usePostCommentMutation(sessionId: string) {
  const { client, sync } = useRequiredAccount();
  const queryClient = useQueryClient();
  const updateThread = useThreadUpdate(sessionId);
  return useMutation({
    async mutationFn(draft: CommentDraft) {
      // A new display name may still be queued, and must reach the server before the comment.
      if ((await sync.countUnsentRecords()).profiles) await sync.synchronize();
      return postComment(client, sessionId, draft);
    },
    onSuccess: (posted) =>
      updateThread((comments, pageIndex) => {
        const isLoaded = queryClient
          .getQueryData<ThreadData>(getThreadKey(sessionId))
          ?.pages.some((page) => page.comments.some(({ id }) => id === posted.id));
        return pageIndex === 0 && !isLoaded ? [...comments, posted] : comments;
      }),
  });
}

export function useCommentActionMutation(sessionId: string) {
  const { client, documents } = useRequiredAccount();
  const updateThread = useThreadUpdate(sessionId);
  return useMutation({
    mutationFn: ({ action, target }: { action: CommentAction; target: Comment }) =>
      sendCommentAction(client, action, target),
    async onSuccess(_response, { action, target }) {
      if (action === 'block') await removeStoredAuthor(documents, target);
      await updateThread((comments) => applyCommentAction(comments, action, target));
    },
  });
}
