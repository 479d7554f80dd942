import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { GUTTER, TAB_BAR_HEIGHT, space } from '../../theme/layout';
import { FormScroll } from './FormScroll';

/** The bottom padding that keeps the end of a list clear of the tab bar and the home bar. */
export function useBottomClearance(): number {
  const underTabBar = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (underTabBar ? TAB_BAR_HEIGHT : 0) + space.lg;
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Puts the children in a padded scroll view. Leave it off around a list. */
  scroll?: boolean;
  onScrolled?: (top: number) => void;
  /** Starts under the status bar, for a photo. */
  edgeToEdge?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll,
  onScrolled,
  edgeToEdge,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  return (
    // Android draws edge to edge and no longer resizes the window, so both phones need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !edgeToEdge && { paddingTop: top }]}
    >
      {header}
      {scroll ? (
        <FormScroll
          onScrolled={onScrolled}
          contentContainerStyle={[
            styles.scrolled,
            !edgeToEdge && styles.padded,
            { paddingBottom: footer ? space.lg : clearance },
            contentStyle,
          ]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1, gap: space.lg },
  padded: { paddingHorizontal: GUTTER, paddingTop: space.sm },
});
