import type { Routes } from '../../navigation/route';

export type ProfileParams = {
  EditProfile: undefined;
  Stage: undefined;
  HealthInformation: undefined;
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
  HealthInformation: {
    path: 'health',
    access: 'anyone',
    getComponent: () => require('./HealthInformationScreen').HealthInformationScreen,
  },
};
