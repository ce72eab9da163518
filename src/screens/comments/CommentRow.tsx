import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { useRequiredAccount } from '../../context/AuthContext';
import { formatCommentTime, listCommentActions } from '../../domain/comments';
import type { Comment } from '../../domain/models';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';

interface CommentRowProps {
  comment: Comment;
  onOpenMenu(comment: Comment): void;
}

export const CommentRow = memo(function CommentRow({ comment, onOpenMenu }: CommentRowProps) {
  const { user } = useRequiredAccount();
  const isOwn = comment.authorId === user.id;
  return (
    <View style={styles.row}>
      {comment.status === 'visible' ? (
        <VisibleComment comment={comment} isOwn={isOwn} />
      ) : (
        <>
          <Avatar name="" tone="muted" />
          <AppText color="muted" style={styles.notice}>
            {comment.status === 'deleted' ? 'comment removed' : getHiddenNotice(isOwn)}
          </AppText>
        </>
      )}
      {listCommentActions(comment, user).length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${isOwn ? 'your' : `${comment.authorName}'s`} comment`}
          variant="plain"
          color="muted"
          onPress={() => onOpenMenu(comment)}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const getHiddenNotice = (isOwn: boolean) => (isOwn ? 'your comment is hidden' : 'comment hidden');

function VisibleComment({ comment, isOwn }: { comment: Comment; isOwn: boolean }) {
  const now = useNow();
  return (
    <>
      <Avatar name={comment.authorName} tone={comment.isCoach ? 'accent' : undefined} />
      <View accessible style={styles.body}>
        <View style={styles.byline}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {isOwn ? 'You' : comment.authorName}
          </AppText>
          {comment.isCoach && <Badge label="Coach" />}
          <AppText variant="caption">{formatCommentTime(comment.createdAt, now)}</AppText>
          {comment.isReportedByMe && <Badge label="Reported" tone="warning" icon="flag" />}
        </View>
        <AppText>{comment.text}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: spacing.gutter, paddingVertical: 11 },
  body: { flex: 1, gap: spacing.xxs },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingRight: spacing.xl,
  },
  name: { flexShrink: 1 },
  notice: { flex: 1, alignSelf: 'center', paddingRight: spacing.xl },
  menuButton: { position: 'absolute', top: 0, right: spacing.sm },
});
