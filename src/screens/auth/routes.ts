import type { Routes } from '../../navigation/route';

export type AuthParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
};

export const authRoutes: Routes<AuthParams> = {
  Welcome: {
    path: 'welcome',
    access: 'visitor',
    getComponent: () => require('./WelcomeScreen').WelcomeScreen,
  },
  SignIn: {
    path: 'sign-in',
    access: 'visitor',
    getComponent: () => require('./SignInScreen').SignInScreen,
  },
  SignUp: {
    path: 'sign-up',
    access: 'visitor',
    getComponent: () => require('./SignUpScreen').SignUpScreen,
  },
  PasswordReset: {
    path: 'password-reset',
    access: 'visitor',
    getComponent: () => require('./PasswordResetScreen').PasswordResetScreen,
  },
};
