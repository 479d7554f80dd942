import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

export function ReportedPosts({ posts }: Pick<ReportedItem, 'posts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" color={colors.textMuted}>
        {t('moderation.reports.theirPosts')}
      </Text>
      <View style={styles.grid}>
        {posts.map(({ id, photoKey, caption }) => (
          <View key={id} style={styles.post}>
            <Photo
              restricted
              photoKey={photoKey}
              contentFit="contain"
              label={t('moderation.reports.theirPhoto')}
              style={styles.photo}
            />
            {caption ? <Text variant="meta">{caption}</Text> : null}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  post: { width: '50%', padding: space.xs, gap: space.xs },
  photo: { aspectRatio: 1, borderRadius: radius.chip, backgroundColor: colors.page },
});
