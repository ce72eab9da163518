import type { Routes } from '../../navigation/route';

export type AccountParams = {
  DeleteAccount: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  DeleteAccount: {
    path: 'delete-account',
    access: 'member',
    getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  },
};
