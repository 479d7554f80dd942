import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackParams } from '../routes';

/** On a phone, the system itself takes care of a screen that another one covers. */
export const stackCover: (isFocused: boolean) => NativeStackNavigationOptions = () => ({});
export const tabCover: (isFocused: boolean) => BottomTabNavigationOptions = () => ({});
export const useFocusReturn: (navigation: NavigationContainerRef<StackParams>) => void = () =>
  undefined;
