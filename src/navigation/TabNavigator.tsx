import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActiveCruiseBar } from '../components/cruise/ActiveCruiseBar';
import { useUnreadMessageCount } from '../hooks/messages/useUnreadMessageCount';
import { CruiseScreen } from '../screens/cruise/CruiseScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { MapScreen } from '../screens/meets/MapScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { MyProfileScreen } from '../screens/profile/MyProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <>
          {props.state.routes[props.state.index]?.name !== 'Cruise' && <ActiveCruiseBar />}
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Cruise" component={CruiseScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Profile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}
