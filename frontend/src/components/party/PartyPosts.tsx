import type { Post } from '@nightlife/contract/schemas/post';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePartyPosts } from '../../queries/parties';
import { useVenuePosts } from '../../queries/posts';
import { formatAge } from '../../services/format';
import { colors, heat } from '../../theme/colors';
import { CARD_GAP, PHOTO_ASPECT, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';

const LATEST = 8;

interface StripProps {
  label: string;
  accent?: string;
  posts: Post[] | undefined;
  whenEmpty: string;
  /** After the last post. */
  children?: ReactNode;
}

function Strip({ label, accent, posts, whenEmpty, children }: StripProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  if (!posts) return null;

  return (
    <View>
      <SectionBreak label={label} accent={accent} />
      {posts.length === 0 ? (
        <Text color={colors.textMuted}>{whenEmpty}</Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {posts.map(({ id, photoKey, blurhash, occupancy, taggedAt }) => (
            <Touchable
              key={id}
              onPress={() => navigation.navigate('PostDetail', { postId: id })}
              style={styles.post}
            >
              <Photo
                photoKey={photoKey}
                blurhash={blurhash}
                size="thumb"
                style={[styles.photo, { borderColor: heat[occupancy].rim }]}
              />
              <Text variant="label" color={heat[occupancy].text} maxFontSizeMultiplier={1.5}>
                {t(`common.occupancy.${occupancy}`)}
              </Text>
              <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.5}>
                {formatAge(taggedAt, now)}
              </Text>
            </Touchable>
          ))}
          {children}
        </ScrollView>
      )}
    </View>
  );
}

/** The latest posts from a party's venue, live. */
export function LivePosts({ venue }: { venue: VenueRef }): ReactElement {
  const { t } = useTranslation();
  return (
    <Strip
      label={t('parties.venuePosts', { venue: venue.name })}
      accent={colors.green}
      posts={useVenuePosts(venue.id).data?.slice(0, LATEST)}
      whenEmpty={t('parties.noVenuePosts')}
    />
  );
}

export function PostsOfTheNight({ partyId }: { partyId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePartyPosts(partyId);
  return (
    <Strip label={t('parties.night.title')} posts={query.data} whenEmpty={t('parties.night.empty')}>
      {query.hasNextPage && (
        <Button
          compact
          kind="secondary"
          title={t('parties.night.more')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
          style={styles.more}
        />
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: { gap: CARD_GAP },
  post: { width: 112 },
  more: { alignSelf: 'center' },
  photo: {
    aspectRatio: PHOTO_ASPECT,
    marginBottom: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
