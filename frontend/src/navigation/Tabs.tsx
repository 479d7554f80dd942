import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsLaunching } from '../queries/Launch';
import type { TabParams } from '../routes';
import { FeedScreen } from '../screens/partygoer/FeedScreen';
import { tabCover } from './covered-screens';
import { Chats, Me, Parties } from './lazy-screens';
import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function TabBarAfterLaunch(props: BottomTabBarProps): ReactElement | null {
  return useIsLaunching() ? null : <TabBar {...props} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBarAfterLaunch {...props} />}
      screenLayout={screenLayout}
      screenOptions={({ navigation, route }) => {
        // Not `isFocused()`: that is false under a stacked screen, and is not asked again after Back.
        const { routes, index } = navigation.getState();
        return { headerShown: false, ...tabCover(routes[index]?.name === route.name) };
      }}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Parties" component={Parties} />
      <Tab.Screen name="Chats" component={Chats} />
      <Tab.Screen name="Me" component={Me} />
    </Tab.Navigator>
  );
}
