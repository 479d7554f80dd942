import type { Point } from '@nightlife/contract/rules/distance';
import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alpha, colors, heat } from '../../theme/colors';
import { gradient } from '../../theme/gradient';
import { radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { DoubleTapLike } from './DoubleTapLike';
import { readingStrength } from './post-age';
import { describePost } from './post-text';
import { PostByline } from './PostByline';
import { PostHeading } from './PostHeading';
import { PostTags } from './PostTags';

/** The photo runs on under the heading, and fades out over this height. */
const FADE = 84;
/** The top of the fade is too clear to carry text. */
const CLEAR_FADE = 40;
const SMALLEST_PHOTO = 130;

export interface PostCardProps {
  post: Post;
  now: number;
  /** Adds the venue's distance from here. */
  origin: Point | null;
  /** Shows only the blur, and asks for no photo yet. */
  holdsPhoto: boolean;
  onPhotoLoadEnd?: () => void;
}

/** Fills the height that its row gives it. */
export const PostCard = memo(function PostCard({
  post,
  now,
  origin,
  holdsPhoto,
  onPhotoLoadEnd,
}: PostCardProps): ReactElement {
  const navigation = useNavigation();
  const borderColor = alpha(heat[post.occupancy].rim, 0.6 * readingStrength(post.taggedAt, now));
  const open = {
    label: describePost('open', post),
    onPress: () => navigation.navigate('PostDetail', { postId: post.id }),
  };

  return (
    <View role="article" testID={`post-${post.id}`} style={[styles.card, { borderColor }]}>
      <DoubleTapLike post={post} tap={open} style={styles.photo}>
        <Photo
          photoKey={holdsPhoto ? null : post.photoKey}
          blurhash={post.blurhash}
          loading="eager"
          transition={0}
          onLoadEnd={holdsPhoto ? undefined : onPhotoLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      </DoubleTapLike>
      <View style={styles.facts}>
        <PostHeading post={post} now={now} origin={origin} />
        <PostTags post={post} />
        {post.caption ? <Text numberOfLines={2}>{post.caption}</Text> : null}
        <PostByline post={post} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  photo: { flexGrow: 1, minHeight: SMALLEST_PHOTO },
  facts: {
    ...gradient(
      alpha(colors.card, 0),
      `${alpha(colors.card, 0.88)} ${CLEAR_FADE + space.xs}px`,
      `${colors.card} ${FADE - space.lg}px`,
    ),
    gap: 6,
    marginTop: -FADE,
    paddingTop: CLEAR_FADE,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
});
