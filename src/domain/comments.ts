import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { object } from 'yup';

import { countDaysBetween, DAYS_PER_WEEK } from './calendarDates';
import { formatShortDate } from './dateFormats';
import { DEFAULT_DISPLAY_NAME } from './labels';
import type { Comment, User } from './models';
import { displayNameSchema } from './profileValidation';
import { countCodePoints, createTextSchema, formatCount } from './text';

const MAX_COMMENT_LENGTH = 1000;
const COUNTDOWN_THRESHOLD = 100;
const MINUTES_PER_HOUR = 60;

export const commentFormSchema = object({ text: createTextSchema(MAX_COMMENT_LENGTH) });

export const authorNameFormSchema = object({
  displayName: displayNameSchema.notOneOf([DEFAULT_DISPLAY_NAME], 'Choose a name of your own.'),
});

/** `id` is sent with every attempt to post, so that the server stores the comment once. */
export type CommentDraft = Pick<Comment, 'id' | 'text'>;

export type CommentAction = 'delete' | 'hide' | 'report' | 'block';

/** "12 left" or "3 over"; null while more than COUNTDOWN_THRESHOLD code points remain. */
export function formatCountdown(text: string): string | null {
  const remainingCount = MAX_COMMENT_LENGTH - countCodePoints(text.trim());
  if (remainingCount > COUNTDOWN_THRESHOLD) return null;
  return remainingCount < 0 ? `${-remainingCount} over` : `${remainingCount} left`;
}

/** "Just now", "5 min ago", "3 hours ago", "Yesterday", "3 days ago", then "14 Jan". */
export function formatCommentTime(createdAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, createdAt);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  const dayCount = countDaysBetween(createdAt, now);
  if (dayCount === 0) {
    return `${formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')} ago`;
  }
  if (dayCount === 1) return 'Yesterday';
  return dayCount < DAYS_PER_WEEK ? `${dayCount} days ago` : formatShortDate(createdAt, now);
}

export function listCommentActions(
  comment: Comment,
  viewer: Pick<User, 'id' | 'role'>,
): CommentAction[] {
  const isOwn = comment.authorId === viewer.id;
  const isVisible = comment.status === 'visible';
  const actions: CommentAction[] = [];
  if (isVisible && viewer.role === 'coach') actions.push('hide');
  if (isVisible && !isOwn && !comment.isReportedByMe) actions.push('report');
  if (isVisible && !isOwn && comment.authorId !== null) actions.push('block');
  if (isOwn && comment.status !== 'deleted') actions.push('delete');
  return actions;
}

/** Returns `comments` as the server lists them after `action` on `target`. */
export function applyCommentAction(
  comments: Comment[],
  action: CommentAction,
  target: Comment,
): Comment[] {
  const updateTarget = (fields: Partial<Comment>) =>
    comments.map((comment) => (comment.id === target.id ? { ...comment, ...fields } : comment));
  switch (action) {
    case 'delete':
      return updateTarget({ status: 'deleted', text: '' });
    case 'hide':
      return updateTarget({ status: 'hidden', text: '' });
    case 'report':
      return updateTarget({ isReportedByMe: true });
    case 'block':
      return comments.filter(({ authorId }) => authorId !== target.authorId);
  }
}
