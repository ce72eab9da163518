import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        getComponent={() => require('../screens/home/HomeScreen').HomeScreen}
      />
      <Tab.Screen
        name="Programs"
        getComponent={() => require('../screens/programs/ProgramsScreen').ProgramsScreen}
      />
      <Tab.Screen
        name="Search"
        getComponent={() => require('../screens/search/SearchScreen').SearchScreen}
      />
      <Tab.Screen
        name="Progress"
        getComponent={() => require('../screens/progress/ProgressScreen').ProgressScreen}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('../screens/account/ProfileScreen').ProfileScreen}
      />
    </Tab.Navigator>
  );
}
