import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import type { TabParamList } from '@/types/navigation';

import { FormsScreen } from './forms';
import { HomeScreen } from './home';
import { SettingsScreen } from './settings';
import { TestsScreen } from './tests';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tests" component={TestsScreen} />
      <Tab.Screen name="Forms" component={FormsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
