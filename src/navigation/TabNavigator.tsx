import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { MapScreen } from '../screens/meets/MapScreen';
import { MyProfileScreen } from '../screens/profile/MyProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Profile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}
