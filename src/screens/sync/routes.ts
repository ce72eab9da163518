import type { Routes } from '../../navigation/route';

export type SyncParams = {
  SyncIssues: undefined;
};

export const syncRoutes: Routes<SyncParams> = {
  SyncIssues: {
    path: 'sync-issues',
    access: 'member',
    getComponent: () => require('./SyncIssuesScreen').SyncIssuesScreen,
  },
};
