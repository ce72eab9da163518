import type { Routes } from '../../navigation/route';

export type PlayerParams = {
  Player: { sessionId: string; programId?: string };
};

export const playerRoutes: Routes<PlayerParams> = {
  Player: {
    // No path: a link must not skip the access and safety checks of usePlaySession.
    access: 'member',
    getComponent: () => require('./PlayerScreen').PlayerScreen,
    // Swiping back would compete with the seek bar, and the touch lock could not stop it.
    options: { animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true },
  },
};
