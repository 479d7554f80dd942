import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge, formatDistance, joinFacts } from '../../services/format';
import { colors, heat } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { readingStrength } from './post-age';

interface PostHeadingProps {
  post: Post;
  now: number;
  /** Adds the venue's distance from here. */
  origin: Point | null;
}

/** Where the post is from, how full it was, and how long ago. */
export function PostHeading({ post, now, origin }: PostHeadingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFresh = readingStrength(post.taggedAt, now) === 1;
  const { venue, occupancy } = post;
  const place = joinFacts(venue.city, origin && formatDistance(distanceM(origin, venue)));

  return (
    <View style={styles.heading}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
        style={styles.venue}
      >
        <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
          {venue.name}
        </Text>
        <View style={styles.place}>
          {post.locationVerified && (
            <View accessible role="img" aria-label={t('post.verified')}>
              <Icon name="checkmark-circle" size={13} color={colors.green} />
            </View>
          )}
          <Text variant="meta" color={colors.textSoft} style={styles.shrinks}>
            {place}
          </Text>
        </View>
      </Touchable>
      <View style={styles.reading}>
        <Text variant="label" color={isFresh ? colors.text : colors.textSoft}>
          {formatAge(post.taggedAt, now)}
        </Text>
        <Text variant="figure" color={heat[occupancy].text}>
          {t(`common.occupancy.${occupancy}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the reading drops to a line of its own, and leaves the name the whole width.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.md,
  },
  venue: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120 * fontScale,
    justifyContent: 'center',
    gap: 2,
  },
  name: { fontSize: 18, lineHeight: 23 },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
  reading: { alignItems: 'flex-end', marginLeft: 'auto' },
});
