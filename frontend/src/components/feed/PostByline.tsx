import type { Post } from '@nightlife/contract/schemas/post';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { followLikeCount } from '../../queries/counted-posts';
import { setLiked, useLikes } from '../../queries/likes';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { likedByMe, likeCount } = useLikes(post);
  // A list mounts only the cards on or near the screen, so those are the counts that stay live.
  useFocusEffect(useCallback(() => followLikeCount(post.id), [post.id]));
  const color = likedByMe ? colors.pink : colors.textSoft;
  return (
    <Touchable
      label={t(likedByMe ? 'post.unlike' : 'post.like', { count: likeCount })}
      haptic="light"
      repeatable
      onPress={() => setLiked(post, !likedByMe).catch(showError)}
      style={styles.like}
    >
      <Icon name={likedByMe ? 'heart' : 'heart-outline'} size={24} color={color} />
      <Text variant="button" color={color} style={styles.count}>
        {likeCount}
      </Text>
    </Touchable>
  );
}

function Author({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author } = post;
  const face = (
    <>
      <Avatar user={author} size={28} />
      <Text
        variant="strong"
        color={colors.textSoft}
        numberOfLines={author ? 1 : undefined}
        style={styles.name}
      >
        {author?.displayName ?? t('post.noAuthor')}
      </Text>
    </>
  );
  if (!author) return <View style={styles.author}>{face}</View>;
  return (
    <Touchable
      role="link"
      label={t('post.openProfile', { name: author.displayName })}
      onPress={() => navigation.navigate('Profile', { userId: author.id, postId: post.id })}
      style={styles.author}
    >
      {face}
    </Touchable>
  );
}

/** Who posted, and the like button. */
export function PostByline({ post }: { post: Post }): ReactElement {
  return (
    <View style={styles.byline}>
      <Author post={post} />
      <LikeButton post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    marginTop: -space.xs,
  },
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  like: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.md },
  count: { fontVariant: ['tabular-nums'] },
});
