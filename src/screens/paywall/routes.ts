import type { Routes } from '../../navigation/route';

export type PaywallParams = {
  Paywall: undefined;
};

export const paywallRoutes: Routes<PaywallParams> = {
  Paywall: {
    path: 'subscribe',
    access: 'anyone',
    getComponent: () => require('./PaywallScreen').PaywallScreen,
  },
};
