import type { Post } from '@nightlife/contract/schemas/post';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { PostCard, type PostCardProps } from './PostCard';

interface DeferredPostCardProps extends PostCardProps {
  /** The card that the Feed opens on is drawn at once. */
  isFirst: boolean;
}

/**
 * The list readies a row well before it is in sight, so its card is drawn in slices between frames
 * and holds up no scrolling. Until then, a reused row covers the post that it showed before.
 */
export function DeferredPostCard({ isFirst, post, ...card }: DeferredPostCardProps): ReactElement {
  const deferred = useDeferredValue<Post | null>(post, null);
  // A change to the post itself, such as its likes, never waits.
  const isReady = isFirst || deferred?.id === post.id;
  const drawn = isReady ? post : deferred;
  return (
    <View style={styles.fill}>
      {drawn && <PostCard {...card} post={drawn} />}
      {!isReady && <View style={styles.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  cover: { ...StyleSheet.absoluteFill, borderRadius: radius.card, backgroundColor: colors.panel },
});
