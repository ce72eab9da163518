import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { useRequiredAccount } from '../../context/AuthContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { listCommentActions, type CommentAction } from '../../domain/comments';
import type { Comment } from '../../domain/models';
import { useCommentActionMutation } from '../../hooks/useComments';
import { useIsOnline } from '../../hooks/useConnectivity';

interface ActionCopy {
  icon: IconName;
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  successMessage: string;
}

function getActionCopy(action: CommentAction, { authorName }: Comment): ActionCopy {
  const copies: Record<CommentAction, ActionCopy> = {
    delete: {
      icon: 'trash-outline',
      label: 'Delete comment',
      confirmation: {
        title: 'Delete your comment?',
        message: 'It goes for everyone, and can’t be brought back.',
        confirmLabel: 'Delete',
      },
      successMessage: 'Comment deleted',
    },
    hide: {
      icon: 'eye-off-outline',
      label: 'Hide comment',
      confirmation: {
        title: 'Hide this comment?',
        message: 'Members won’t see it. You can restore it in the coaches’ console.',
        confirmLabel: 'Hide',
      },
      successMessage: 'Hidden from members',
    },
    report: {
      icon: 'flag-outline',
      label: 'Report comment',
      confirmation: {
        title: 'Report this comment?',
        message: `Report anything unkind, unsafe or spam. ${authorName} won’t know it was you.`,
        confirmLabel: 'Report',
      },
      successMessage: 'Thank you for telling us',
    },
    block: {
      icon: 'person-remove-outline',
      label: `Block ${authorName}`,
      confirmation: {
        title: `Block ${authorName}?`,
        message:
          'You won’t see their comments, and they won’t be told. Undo it any time in Profile.',
        confirmLabel: 'Block',
      },
      successMessage: `${authorName} is blocked`,
    },
  };
  return copies[action];
}

interface CommentMenuProps {
  sessionId: string;
  /** Null closes the menu. */
  comment: Comment | null;
  onClose(): void;
}

export function CommentMenu({ sessionId, comment, onClose }: CommentMenuProps) {
  const { user } = useRequiredAccount();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const { mutateAsync: sendAction } = useCommentActionMutation(sessionId);

  // The last comment stays in the sheet during its closing animation.
  const [target, setTarget] = useState(comment);
  if (comment && comment !== target) setTarget(comment);
  if (!target) return null;

  const items = listCommentActions(target, user).map((action) => {
    const { icon, label, confirmation, successMessage } = getActionCopy(action, target);
    const runAction = async () => {
      if (!(await confirm({ ...confirmation, icon, isDestructive: true }))) return;
      try {
        await sendAction({ action, target });
        showToast({ message: successMessage });
      } catch (error) {
        showError(error);
      }
    };
    const isDestructive = action === 'delete';
    return { icon, label, isDestructive, isDisabled: !isOnline, onPress: runAction };
  });

  return (
    <MenuSheet
      isVisible={comment !== null}
      onClose={onClose}
      title={target.authorId === user.id ? 'Your comment' : `${target.authorName}’s comment`}
      subtitle={isOnline ? undefined : 'These need a connection.'}
      items={items}
    />
  );
}
