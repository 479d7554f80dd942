import type { Post } from '@nightlife/contract/schemas/post';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';
import { setLiked } from '../../queries/likes';
import { haptic } from '../../services/haptics';
import { showError } from '../../store/slices/overlays';
import { driver, useReducedMotion } from '../../theme/motion';
import { Icon } from '../ui/Icon';
import { useAnimatedValue } from '../ui/use-animation';

const DOUBLE_TAP_MS = 250;
const HEART_MS = 700;
const HEART_STAGES = [0, 0.2, 0.7, 1];

interface DoubleTapLikeProps {
  post: Post;
  /** What a single tap does. Without it the area is no control, since Like has its own button. */
  tap?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A double tap only ever likes, so tapping on does not take the like back. */
export function DoubleTapLike({ post, tap, children }: DoubleTapLikeProps): ReactElement {
  const heart = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);

  function like(): void {
    haptic('medium');
    setLiked(post, true).catch(showError);
    if (isMotionReduced) return;
    heart.setValue(0);
    Animated.timing(heart, { toValue: 1, duration: HEART_MS, ...driver }).start();
  }

  function handlePress(): void {
    if (firstTap.current !== undefined) {
      clearTimeout(firstTap.current);
      firstTap.current = undefined;
      return like();
    }
    firstTap.current = setTimeout(() => {
      firstTap.current = undefined;
      tap?.onPress();
    }, DOUBLE_TAP_MS);
  }

  const opacity = heart.interpolate({ inputRange: HEART_STAGES, outputRange: [0, 1, 1, 0] });
  const scale = heart.interpolate({ inputRange: HEART_STAGES, outputRange: [0.4, 1.15, 1, 1.3] });
  return (
    <Pressable
      accessible={tap !== undefined}
      tabIndex={tap ? 0 : -1}
      role={tap && 'button'}
      aria-label={tap?.label}
      onPress={handlePress}
      style={({ pressed }) => (tap ? pressed && styles.pressed : styles.inert)}
    >
      {children}
      <Animated.View style={[styles.heart, { opacity, transform: [{ scale }] }]}>
        <Icon name="heart" size={96} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  inert: { cursor: 'auto' },
  pressed: { opacity: 0.85 },
  heart: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
