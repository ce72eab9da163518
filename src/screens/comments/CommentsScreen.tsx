import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { VisitorState } from '../../components/VisitorState';
import { useAccount } from '../../context/AuthContext';
import { useSessionDetailQuery } from '../../hooks/useCatalogue';
import { useCommentThreadQuery, type CommentThread } from '../../hooks/useComments';
import { useIsOnline } from '../../hooks/useConnectivity';
import type { StackScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api/apiError';
import { spacing } from '../../theme';
import { CommentList } from './CommentList';
import { MemberListSkeleton } from './MemberListSkeleton';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';

export function CommentsScreen({ route }: StackScreenProps<'Comments'>) {
  const { sessionId } = route.params;
  return useAccount() ? (
    <MemberThread key={sessionId} sessionId={sessionId} />
  ) : (
    <VisitorThread sessionId={sessionId} />
  );
}

function VisitorThread({ sessionId }: { sessionId: string }) {
  const commentCount = useSessionDetailQuery(sessionId).data?.commentCount;
  return (
    <ScrollScreen header={<ThreadHeader sessionId={sessionId} commentCount={commentCount} />}>
      <VisitorState
        title="Join the conversation"
        message="Comments are for members and coaches. Create an account to read them."
      />
    </ScrollScreen>
  );
}

function MemberThread({ sessionId }: { sessionId: string }) {
  const thread = useCommentThreadQuery(sessionId);
  const { data: session, refresh: refreshSession } = useSessionDetailQuery(sessionId);
  const { comments = [], commentCount } = thread;
  const hasComments = comments.length > 0;

  // Session detail shows the count that is stored with the session.
  const sessionCount = session?.commentCount;
  useEffect(() => {
    if (sessionCount === undefined || commentCount === undefined) return;
    if (sessionCount !== commentCount) void refreshSession();
  }, [commentCount, sessionCount, refreshSession]);

  return (
    <Screen
      header={<ThreadHeader sessionId={sessionId} commentCount={hasComments ? commentCount : 0} />}
      footer={
        <ThreadFooter
          sessionId={sessionId}
          isClosed={session?.published === false}
          comments={comments}
        />
      }
    >
      {hasComments ? (
        <CommentList sessionId={sessionId} thread={thread} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh onRefresh={thread.refresh} />}
          contentContainerStyle={styles.placeholder}
        >
          <ThreadPlaceholder thread={thread} />
        </ScrollView>
      )}
    </Screen>
  );
}

function ThreadPlaceholder({ thread }: { thread: CommentThread }) {
  const isOnline = useIsOnline();
  if (thread.comments) {
    return (
      <EmptyState
        title="No comments yet"
        message="Questions for the coach and notes on how it went will show here."
      />
    );
  }
  if (!thread.error) return <MemberListSkeleton />;
  return (
    <ErrorState
      title="We couldn’t load the comments"
      message={
        isOnline
          ? getErrorMessage(thread.error)
          : 'Open them once while connected, and you can read them offline.'
      }
      onRetry={thread.refresh}
      isRetrying={thread.isFetching}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
