import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import type { TabParams } from '../routes';
import { FeedScreen } from '../screens/partygoer/FeedScreen';
import { Chats, Me, Parties } from './lazy-screens';
import { screenLayout } from './screen-layout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

// In a browser a covered tab would still take keyboard focus. This keeps its scroll position too.
const covered = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={({ navigation }) => ({
        headerShown: false,
        sceneStyle: navigation.isFocused() ? undefined : covered,
      })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Parties" component={Parties} />
      <Tab.Screen name="Chats" component={Chats} />
      <Tab.Screen name="Me" component={Me} />
    </Tab.Navigator>
  );
}
