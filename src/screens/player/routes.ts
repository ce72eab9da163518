import type { Routes } from '../../navigation/route';

export type PlayerParams = {
  Player: { sessionId: string; programId?: string };
};

export const playerRoutes: Routes<PlayerParams> = {
  Player: {
    // No path: a link must not skip the access and safety checks of usePlaySession.
    access: 'member',
    getComponent: () => require('./PlayerScreen').PlayerScreen,
  },
};
