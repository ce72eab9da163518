import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScreenParams } from './routes';

export type TabParams = {
  Home: undefined;
  Programs: undefined;
  Search: undefined;
  Progress: { tab?: 'stats' | 'measurements' | 'photos' } | undefined;
  Profile: undefined;
};

export type StackParams = ScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
