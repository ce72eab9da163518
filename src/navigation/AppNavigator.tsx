import { DarkTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Deferred } from '../components/Deferred';
import { useAuthState } from '../context/AuthContext';
import type { AuthState } from '../services/account/authManager';
import { colors } from '../theme';
import { AccountEffects } from './AccountEffects';
import { linking } from './linking';
import { routes, type ScreenParams } from './routes';
import { SessionAccessProvider } from './SessionAccessProvider';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';
import { useIsLaunchDataRead } from './useIsLaunchDataRead';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

// At launch the stack comes from the link that opened the app, if there is one.
const INITIAL_STATES: Record<AuthState['cause'], InitialState | undefined> = {
  launch: undefined,
  signed_in: { routes: [{ name: 'Tabs' }] },
  signed_in_without_access: {
    routes: [{ name: 'Tabs' }, { name: 'Paywall', params: { isOnboarding: true } }],
  },
  signed_out: { routes: [{ name: 'Welcome' }] },
  session_expired: { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] },
  account_deleted: { routes: [{ name: 'Welcome' }] },
};

const ROUTE_NAMES = Object.keys(routes) as (keyof ScreenParams)[];

const renderGestureRoot = ({ children }: PropsWithChildren) => (
  <GestureHandlerRootView>{children}</GestureHandlerRootView>
);

interface AppNavigatorProps {
  /** Ignores the link that opened the app, since its screen may be the one that failed. */
  isRecovering: boolean;
}

export function AppNavigator({ isRecovering }: AppNavigatorProps) {
  const { account, cause } = useAuthState();
  // The splash screen stays for these few reads, so Home renders once, with its cards in place.
  const isLaunchDataRead = useIsLaunchDataRead();
  if (cause === 'launch' && !isLaunchDataRead) return null;

  const deniedAccess = account ? 'visitor' : 'member';
  const recoveryCause = account ? 'signed_in' : 'signed_out';
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      initialState={INITIAL_STATES[isRecovering ? recoveryCause : cause]}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <SessionAccessProvider>
        <Stack.Navigator
          initialRouteName={account ? 'Tabs' : 'Welcome'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {ROUTE_NAMES.filter((name) => routes[name].access !== deniedAccess).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={routes[name].getComponent}
              layout={routes[name].hasGestures && renderGestureRoot}
              options={routes[name].options}
            />
          ))}
        </Stack.Navigator>
        <Deferred>{account && <AccountEffects />}</Deferred>
      </SessionAccessProvider>
    </NavigationContainer>
  );
}
