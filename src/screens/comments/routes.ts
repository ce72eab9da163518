import type { Routes } from '../../navigation/route';

export type CommentsParams = {
  Comments: { sessionId: string };
  BlockedMembers: undefined;
};

export const commentsRoutes: Routes<CommentsParams> = {
  Comments: {
    path: 'sessions/:sessionId/comments',
    access: 'anyone',
    getComponent: () => require('./CommentsScreen').CommentsScreen,
  },
  BlockedMembers: {
    path: 'blocked-members',
    access: 'member',
    getComponent: () => require('./BlockedMembersScreen').BlockedMembersScreen,
  },
};
