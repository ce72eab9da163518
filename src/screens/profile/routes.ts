import type { WarningSymptomsKind } from '../../domain/safety';
import type { Routes } from '../../navigation/route';

export type ProfileParams = {
  EditProfile: undefined;
  Stage: undefined;
  EditStage: undefined;
  HealthInformation: undefined;
  FirstSessionSafety: { sessionId: string; programId?: string; kind: WarningSymptomsKind };
};

export const profileRoutes: Routes<ProfileParams> = {
  EditProfile: {
    path: 'profile/edit',
    access: 'member',
    getComponent: () => require('./EditProfileScreen').EditProfileScreen,
  },
  Stage: {
    path: 'profile/stage',
    access: 'member',
    getComponent: () => require('./StageScreen').StageScreen,
  },
  EditStage: {
    path: 'profile/stage/edit',
    access: 'member',
    getComponent: () => require('./EditStageScreen').EditStageScreen,
  },
  HealthInformation: {
    path: 'health',
    access: 'anyone',
    getComponent: () => require('./HealthInformationScreen').HealthInformationScreen,
  },
  FirstSessionSafety: {
    // No path: this screen leads to the player, so only usePlaySession may open it.
    access: 'member',
    getComponent: () => require('./FirstSessionSafetyScreen').FirstSessionSafetyScreen,
  },
};
