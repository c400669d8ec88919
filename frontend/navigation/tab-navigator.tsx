import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AssistantScreen } from '../screens/assistant/assistant-screen';
import { EventsScreen } from '../screens/events/events-screen';
import { FeedScreen } from '../screens/feed/feed-screen';
import { MapScreen } from '../screens/map/map-screen';
import { MeScreen } from '../screens/me/me-screen';
import type { TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
