import type { Routes } from '../../navigation/route';

export type PaywallParams = {
  /** `isOnboarding` is true when the Paywall follows a sign-up or a sign-in. */
  Paywall: { isOnboarding?: boolean } | undefined;
};

export const paywallRoutes: Routes<PaywallParams> = {
  Paywall: {
    path: 'subscribe',
    access: 'anyone',
    getComponent: () => require('./PaywallScreen').PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
