import type { Post } from '@nightlife/contract/schemas/post';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DoubleTapLike } from '../../components/feed/DoubleTapLike';
import { FeedSkeleton } from '../../components/feed/FeedStates';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { PostActions } from '../../components/feed/PostActions';
import { PostByline } from '../../components/feed/PostByline';
import { PostHeading } from '../../components/feed/PostHeading';
import { PostTags } from '../../components/feed/PostTags';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Photo } from '../../components/ui/Photo';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { usePost } from '../../queries/posts';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme/colors';
import { GUTTER, PHOTO_ASPECT, space } from '../../theme/layout';

/** A photo taller than this is fitted, so that its tags stay within a short scroll. */
const TALLEST_ASPECT = 3 / 4;

/** The feed's cropped copy is on the device already, so it shows until the whole photo has come. */
function WholePhoto({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const [aspect, setAspect] = useState<number>();
  return (
    <View style={{ aspectRatio: Math.max(aspect ?? PHOTO_ASPECT, TALLEST_ASPECT) }}>
      {!aspect && (
        <Photo photoKey={post.photoKey} blurhash={post.blurhash} style={StyleSheet.absoluteFill} />
      )}
      <Photo
        photoKey={post.photoKey}
        size="full"
        contentFit="contain"
        transition={0}
        label={t('post.photo', { venue: post.venue.name, name: post.author.displayName })}
        onLoad={({ source }) => setAspect(source.width / source.height)}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: aspect ? colors.black : 'transparent' },
        ]}
      />
    </View>
  );
}

function WholePost({ post }: { post: Post }): ReactElement {
  return (
    <View>
      <DoubleTapLike post={post}>
        <WholePhoto key={post.photoKey} post={post} />
      </DoubleTapLike>
      <View style={styles.facts}>
        <PostHeading post={post} />
        <PostTags post={post} />
        {post.caption ? <Text selectable>{post.caption}</Text> : null}
        <PostByline post={post} />
      </View>
    </View>
  );
}

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const toFeed = (): void => navigation.popTo('Tabs', { screen: 'Feed' });

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={
        <>
          <Header title={t('post.title')} />
          <OfflineBanner />
        </>
      }
      footer={query.data && <PostActions post={query.data} onGone={navigation.goBack} />}
    >
      <QueryState query={query} skeleton={<FeedSkeleton photoAspect={PHOTO_ASPECT} />}>
        {(post) =>
          post ? (
            <WholePost post={post} />
          ) : (
            <EmptyState
              icon="eye-off-outline"
              title={t('post.gone.title')}
              message={t('post.gone.message')}
              action={{ title: t('post.gone.action'), kind: 'secondary', onPress: toFeed }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  facts: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md },
});
