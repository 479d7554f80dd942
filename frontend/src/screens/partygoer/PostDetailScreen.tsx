import type { Post } from '@nightlife/contract/schemas/post';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DoubleTapLike } from '../../components/feed/DoubleTapLike';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { describePost } from '../../components/feed/post-text';
import {
  AuthorOptions,
  DeletePostButton,
  MessageButton,
  PostSafetyMenu,
  SavePictureButton,
} from '../../components/feed/PostActions';
import { PostByline } from '../../components/feed/PostByline';
import { PostHeading } from '../../components/feed/PostHeading';
import { PostTags } from '../../components/feed/PostTags';
import { ShareButton } from '../../components/share/ShareButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { Header } from '../../components/ui/Header';
import { Photo } from '../../components/ui/Photo';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../components/ui/use-now';
import { useDistanceOrigin } from '../../queries/area';
import { usePost } from '../../queries/posts';
import type { ScreenProps } from '../../routes';
import { useSession } from '../../store/slices/session';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';

const SMALLEST_PHOTO = 260;

/** The feed's cropped copy is on the device already, so it shows until the whole photo has come. */
function WholePhoto({ post }: { post: Post }): ReactElement {
  const [hasLoaded, setLoaded] = useState(false);
  return (
    <>
      {!hasLoaded && (
        <Photo
          photoKey={post.photoKey}
          blurhash={post.blurhash}
          contentFit="contain"
          style={styles.layer}
        />
      )}
      <Photo
        photoKey={post.photoKey}
        size="full"
        contentFit="contain"
        transition={0}
        label={describePost('photo', post)}
        onLoad={() => setLoaded(true)}
        style={styles.layer}
      />
    </>
  );
}

/** The photo takes the height that the facts leave, so that nothing needs a scroll. */
function WholePost({ post, isOwn }: { post: Post; isOwn: boolean }): ReactElement {
  return (
    <View style={styles.post}>
      <DoubleTapLike post={post} style={styles.photo}>
        <WholePhoto key={post.photoKey} post={post} />
      </DoubleTapLike>
      <View style={styles.facts}>
        <PostHeading post={post} now={useNow()} origin={useDistanceOrigin()} />
        <PostTags post={post} />
        {post.caption ? <Text selectable>{post.caption}</Text> : null}
        {isOwn && <AuthorOptions post={post} />}
      </View>
    </View>
  );
}

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const post = query.data;
  const isOwn = useSession((session) => session.userId === post?.author?.id);
  const toFeed = (): void => navigation.popTo('Tabs', { screen: 'Feed' });

  const actions = (
    <>
      {post && (
        <ShareButton
          subject={{ kind: 'post', id: post.id, title: t('post.at', { venue: post.venue.name }) }}
        />
      )}
      {post && isOwn ? (
        <DeletePostButton post={post} onGone={navigation.goBack} />
      ) : (
        <PostSafetyMenu post={post} onGone={navigation.goBack} />
      )}
    </>
  );
  const footer = post && (
    <Footer>
      <PostByline post={post} />
      {isOwn ? <SavePictureButton post={post} /> : post.author && <MessageButton post={post} />}
    </Footer>
  );

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={
        <>
          <Header title={t('post.title')} actions={actions} />
          <OfflineBanner />
        </>
      }
      footer={footer}
    >
      <QueryState query={query} skeleton={<SkeletonList rows={1} height={420} />}>
        {() =>
          post ? (
            <WholePost post={post} isOwn={isOwn} />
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
  post: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: SMALLEST_PHOTO, backgroundColor: colors.black },
  layer: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
  facts: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md },
});
