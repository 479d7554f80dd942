import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../routes';
import { usePendingLink } from '../store/slices/links';
import { colors } from '../theme/colors';
import { useReducedMotion } from '../theme/motion';
import { stackCover, useFocusReturn } from './covered-screens';
import { stackScreens } from './lazy-screens';
import { followPath, linking } from './linking';
import { screenLayout } from './screen-layout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.pink, background: colors.page, card: colors.page },
};

export const Navigation = memo(function Navigation(): ReactElement {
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
        {stackScreens.map((screen) => (
          <Stack.Screen
            key={screen.name}
            {...screen}
            options={
              screen.name === 'Camera'
                ? { animation: reduced ? 'fade' : 'slide_from_bottom', gestureEnabled: false }
                : undefined
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
