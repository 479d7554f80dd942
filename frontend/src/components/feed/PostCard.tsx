import type { Point } from '@nightlife/contract/rules/distance';
import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/layout';
import { HeatCard } from '../ui/HeatCard';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { DoubleTapLike } from './DoubleTapLike';
import { readingStrength } from './post-age';
import { PostByline } from './PostByline';
import { PostHeading } from './PostHeading';
import { PostTags } from './PostTags';

interface PostCardProps {
  post: Post;
  photoAspect: number;
  /** Adds the venue's distance from here. */
  origin?: Point | null;
  onPhotoLoadEnd?: () => void;
}

export const PostCard = memo(function PostCard({
  post,
  photoAspect,
  origin,
  onPhotoLoadEnd,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const strength = readingStrength(post, useNow());
  const open = {
    label: t('post.open', { venue: post.venue.name, name: post.author.displayName }),
    onPress: () => navigation.navigate('PostDetail', { postId: post.id }),
  };

  return (
    <View role="article" testID={`post-${post.id}`}>
      <HeatCard
        occupancy={post.occupancy}
        strength={strength}
        contentStyle={styles.body}
        media={
          <DoubleTapLike post={post} tap={open}>
            <Photo
              photoKey={post.photoKey}
              blurhash={post.blurhash}
              loading="eager"
              onLoadEnd={onPhotoLoadEnd}
              style={[styles.photo, { aspectRatio: photoAspect }]}
            />
          </DoubleTapLike>
        }
      >
        <View style={styles.facts}>
          <PostHeading post={post} origin={origin} />
          <PostTags post={post} />
          {post.caption ? <Text numberOfLines={3}>{post.caption}</Text> : null}
        </View>
        <PostByline post={post} />
      </HeatCard>
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { width: '100%' },
  body: { gap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  facts: { gap: space.sm },
});
