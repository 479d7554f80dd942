import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../routes';
import { usePendingLink } from '../store/slices/links';
import { colors } from '../theme/colors';
import { useReducedMotion } from '../theme/motion';
import { stackCover, useFocusReturn } from './covered-screens';
import * as screens from './lazy-screens';
import { followPath, linking } from './linking';
import { screenLayout } from './screen-layout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.pink, background: colors.page, card: colors.page },
};

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const path = usePendingLink((link) => link.path);
  const reduced = useReducedMotion();
  useFocusReturn(navigation);

  useEffect(() => {
    if (!ready || path === null) return;
    usePendingLink.setState({ path: null });
    followPath(navigation, path);
  }, [navigation, path, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={({ navigation: screen }) => ({
          headerShown: false,
          animation: reduced ? 'fade' : 'default',
          ...stackCover(screen.isFocused()),
        })}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Camera"
          component={screens.Camera}
          options={{ animation: reduced ? 'fade' : 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="PostDetail" component={screens.PostDetail} />
        <Stack.Screen name="Venue" component={screens.Venue} />
        <Stack.Screen name="Radar" component={screens.Radar} />
        <Stack.Screen name="Profile" component={screens.Profile} />
        <Stack.Screen name="EditProfile" component={screens.EditProfile} />
        <Stack.Screen name="Settings" component={screens.Settings} />
        <Stack.Screen name="BlockedPeople" component={screens.BlockedPeople} />
        <Stack.Screen name="Party" component={screens.Party} />
        <Stack.Screen name="Chat" component={screens.Chat} />
        <Stack.Screen name="Members" component={screens.Members} />
        <Stack.Screen name="Checkout" component={screens.Checkout} />
        <Stack.Screen name="Orders" component={screens.Orders} />
        <Stack.Screen name="Order" component={screens.Order} />
        <Stack.Screen name="EditParty" component={screens.EditParty} />
        <Stack.Screen name="Reservations" component={screens.Reservations} />
        <Stack.Screen name="Door" component={screens.Door} />
        <Stack.Screen name="Moderation" component={screens.Moderation} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
