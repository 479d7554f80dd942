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

const AVATAR = 28;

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
  if (!author) {
    return (
      <Text variant="strong" color={colors.textSoft} style={styles.name}>
        {t('post.noAuthor')}
      </Text>
    );
  }
  return (
    <Touchable
      role="link"
      label={t('post.openProfile', { name: author.displayName })}
      onPress={() => navigation.navigate('Profile', { userId: author.id, postId: post.id })}
      style={styles.author}
    >
      <Text variant="strong" color={colors.textSoft} numberOfLines={1} style={styles.name}>
        {author.displayName}
      </Text>
    </Touchable>
  );
}

/** Who posted, and the like button. */
export function PostByline({ post }: { post: Post }): ReactElement {
  return (
    <View style={styles.byline}>
      <Avatar user={post.author} size={AVATAR} />
      <Author post={post} />
      <LikeButton post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs },
  // The link lies over the avatar. Inside it, the initial would count as part of the link's name.
  author: { flexShrink: 1, justifyContent: 'center', marginLeft: -AVATAR, paddingLeft: AVATAR },
  name: { flexShrink: 1, marginLeft: space.sm },
  like: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
    paddingLeft: space.xl,
  },
  count: { fontVariant: ['tabular-nums'] },
});
