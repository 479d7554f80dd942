import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useAnimatedValue } from '../components/ui/use-animation';
import { useUnreadTotal } from '../queries/conversations';
import { useRequestCount } from '../queries/radar-edits';
import type { TabParams } from '../routes';
import { alpha, brandGradient, colors, glow } from '../theme/colors';
import { TAB_BAR_HEIGHT, radius } from '../theme/layout';
import { springs, useReducedMotion } from '../theme/motion';

const SLOTS = ['Feed', 'Parties', 'Camera', 'Chats', 'Me'] as const;
const ICONS = { Feed: 'flame', Parties: 'calendar', Chats: 'chatbubbles', Me: 'person' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const counts: Partial<Record<keyof TabParams, number>> = {
    Chats: useUnreadTotal(),
    Me: useRequestCount(),
  };
  const active = state.routeNames[state.index];
  const slot = SLOTS.findIndex((name) => name === active);

  const open = (name: keyof TabParams): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // Lists listen for this event to scroll back to their top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Platform.OS !== 'android' && (
        <BlurView intensity={60} tint="dark" style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.shade} />
      <View role="tablist" style={styles.tabs}>
        <Highlight slot={slot} />
        {SLOTS.map((name) =>
          name === 'Camera' ? (
            <Touchable
              key={name}
              role="tab"
              label={t('common.tabs.Camera')}
              aria-selected={false}
              haptic="medium"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <LinearGradient
                colors={brandGradient}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.disc}
              >
                <Icon name="camera" size={24} color={colors.onAccent} />
              </LinearGradient>
            </Touchable>
          ) : (
            <TabItem
              key={name}
              name={name}
              active={name === active}
              count={counts[name] ?? 0}
              onPress={() => open(name)}
            />
          ),
        )}
      </View>
    </View>
  );
}

function Highlight({ slot }: { slot: number }): ReactElement {
  const [width, setWidth] = useState(0);
  const position = useAnimatedValue(slot);
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) position.setValue(slot);
    else Animated.spring(position, { toValue: slot, ...springs.card }).start();
  }, [position, reduced, slot]);
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, width] });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      style={[styles.highlight, { transform: [{ translateX }] }]}
    >
      <View style={styles.tile} />
    </Animated.View>
  );
}

interface TabItemProps {
  name: keyof TabParams;
  active: boolean;
  count: number;
  onPress: () => void;
}

function TabItem({ name, active, count, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`common.tabs.${name}`);
  const color = active ? colors.pink : colors.textMuted;
  return (
    <Touchable
      role="tab"
      label={count > 0 ? t('common.tabs.withBadge', { name: title, count }) : title}
      aria-selected={active}
      haptic="light"
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1} style={styles.label}>
        {title}
      </Text>
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  // Android blurs only a marked view and at a cost to scrolling, so its bar is solid.
  shade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: Platform.OS === 'android' ? colors.page : colors.bar,
  },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.button,
  },
  label: { letterSpacing: 0.5, fontWeight: '700' },
  count: { position: 'absolute', top: 6, left: '50%', marginLeft: 3 },
  disc: {
    width: 50,
    height: 50,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    ...glow(colors.pink),
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / SLOTS.length}%`,
    paddingHorizontal: 3,
    paddingVertical: 6,
  },
  tile: { flex: 1, borderRadius: radius.field, backgroundColor: alpha(colors.pink, 0.08) },
});
