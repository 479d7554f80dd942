import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { chooseScope, useView } from '../../store/slices/view';
import { colors, tint } from '../../theme/colors';
import { GUTTER, radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionBreak } from '../ui/SectionBreak';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function FeedSkeleton({ photoAspect }: { photoAspect: number }): ReactElement {
  return (
    <SkeletonList>
      <Skeleton aspectRatio={photoAspect} borderRadius={radius.card} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="85%" height={22} />
      <Skeleton width="40%" height={22} />
    </SkeletonList>
  );
}

export function EmptyFeed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scope, radar } = useView();
  return radar ? (
    <EmptyState
      icon="radio-outline"
      accent={colors.green}
      title={t('feed.empty.radar')}
      message={t('feed.empty.radarMessage')}
      action={{ title: t('feed.empty.radarAction'), onPress: () => navigation.navigate('Radar') }}
    />
  ) : (
    <EmptyState
      icon="moon-outline"
      accent={colors.pink}
      title={t(`feed.empty.${scope}`)}
      message={t('feed.empty.message')}
      action={{
        icon: 'camera',
        title: t('feed.empty.camera'),
        onPress: () => navigation.navigate('Camera'),
      }}
    >
      {scope === 'local' && (
        <Button
          kind="plain"
          title={t('feed.empty.elsewhere')}
          onPress={() => chooseScope('global')}
        />
      )}
    </EmptyState>
  );
}

export function RadarElsewhereNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="meta" color={colors.textSoft} style={styles.noteText}>
        {t('feed.radarElsewhere')}
      </Text>
      <Button
        compact
        kind="plain"
        accent={colors.green}
        title={t('feed.showGlobal')}
        onPress={() => chooseScope('global')}
      />
    </View>
  );
}

type FeedEndProps = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching'> & {
  onLoadMore: () => void;
};

/** Below the last post: more on its way, more that did not come, or the end of the night. */
export function FeedEnd({ hasNextPage, isFetching, onLoadMore }: FeedEndProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.end}>
      {!hasNextPage ? (
        <SectionBreak kind="rule" label={t('feed.end')} accent={colors.textMuted} />
      ) : isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.pink} />
      ) : (
        <Button compact kind="secondary" title={t('feed.loadOlder')} onPress={onLoadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    ...tint(colors.green),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingLeft: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  noteText: { flexGrow: 1, flexBasis: 140, paddingVertical: space.sm },
  end: { minHeight: 64, justifyContent: 'center', paddingHorizontal: GUTTER },
});
