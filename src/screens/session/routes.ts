import type { Routes } from '../../navigation/route';

export type SessionParams = {
  SessionDetail: { sessionId: string; programId?: string };
  WorkoutLog: { logId: string };
};

export const sessionRoutes: Routes<SessionParams> = {
  SessionDetail: {
    path: 'sessions/:sessionId',
    access: 'anyone',
    getComponent: () => require('./SessionDetailScreen').SessionDetailScreen,
  },
  WorkoutLog: {
    path: 'logs/:logId',
    access: 'member',
    getComponent: () => require('./WorkoutLogScreen').WorkoutLogScreen,
  },
};
