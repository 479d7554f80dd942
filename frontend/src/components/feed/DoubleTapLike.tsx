import type { Post } from '@nightlife/contract/schemas/post';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { setLiked } from '../../queries/likes';
import { haptic } from '../../services/haptics';
import { showError } from '../../store/slices/overlays';
import { driver, useReducedMotion } from '../../theme/motion';
import { Icon } from '../ui/Icon';
import { useAnimatedValue } from '../ui/use-animation';

const DOUBLE_TAP_MS = 250;
const HEART_MS = 700;
const HEART_STAGES = [0, 0.2, 0.7, 1];

function Heart({ onFaded }: { onFaded: () => void }): ReactElement {
  const stage = useAnimatedValue(0);
  useEffect(() => {
    Animated.timing(stage, { toValue: 1, duration: HEART_MS, ...driver }).start(onFaded);
  }, [stage, onFaded]);
  const opacity = stage.interpolate({ inputRange: HEART_STAGES, outputRange: [0, 1, 1, 0] });
  const scale = stage.interpolate({ inputRange: HEART_STAGES, outputRange: [0.4, 1.15, 1, 1.3] });
  return (
    <Animated.View style={[styles.heart, { opacity, transform: [{ scale }] }]}>
      <Icon name="heart" size={96} />
    </Animated.View>
  );
}

interface DoubleTapLikeProps {
  post: Post;
  /** What a single tap does. Without it the area is no control, since Like has its own button. */
  tap?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A double tap only ever likes, so tapping on does not take the like back. */
export function DoubleTapLike({ post, tap, style, children }: DoubleTapLikeProps): ReactElement {
  const [hasHeart, setHeart] = useState(false);
  const dropHeart = useCallback(() => setHeart(false), []);
  const isMotionReduced = useReducedMotion();
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);

  function like(): void {
    haptic('medium');
    setLiked(post, true).catch(showError);
    setHeart(!isMotionReduced);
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

  return (
    <Pressable
      accessible={tap !== undefined}
      tabIndex={tap ? 0 : -1}
      role={tap && 'button'}
      aria-label={tap?.label}
      onPress={handlePress}
      style={({ pressed }) => [style, tap ? pressed && styles.pressed : styles.inert]}
    >
      {children}
      {hasHeart && <Heart onFaded={dropHeart} />}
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
