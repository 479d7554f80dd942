import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useVenuePosts } from '../../queries/posts';
import { formatAge } from '../../services/format';
import { colors, heat } from '../../theme/colors';
import { CARD_GAP, PHOTO_ASPECT, radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';

const LATEST = 8;

/** The latest posts from a party's venue, live. */
export function VenuePostStrip({ venue }: { venue: VenueRef }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const posts = useVenuePosts(venue.id).data;
  if (!posts) return null;

  return (
    <View>
      <SectionBreak label={t('parties.venuePosts', { venue: venue.name })} accent={colors.green} />
      {posts.length === 0 ? (
        <Text color={colors.textMuted}>{t('parties.noVenuePosts')}</Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {posts.slice(0, LATEST).map(({ id, photoKey, blurhash, occupancy, taggedAt }) => (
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
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: CARD_GAP },
  post: { width: 112 },
  photo: {
    aspectRatio: PHOTO_ASPECT,
    marginBottom: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
