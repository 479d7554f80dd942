import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { FeedList } from '../../components/feed/FeedList';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { ScopePills } from '../../components/feed/ScopePills';
import { Screen } from '../../components/ui/Screen';
import { relocateIfFollowing, useArea } from '../../queries/area';
import { reloadFeed } from '../../queries/feed';
import { refreshHotVenues } from '../../queries/hot-venues';
import { useView } from '../../store/slices/view';
import { GUTTER, space } from '../../theme/layout';

export function FeedScreen(): ReactElement {
  const area = useArea();
  const radar = useView((view) => view.radar);
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    relocateIfFollowing();
    await Promise.all([reloadFeed(), refreshHotVenues()]);
    setRefreshing(false);
  }

  return (
    <Screen header={<FeedHeader isRefreshing={isRefreshing} onRefresh={refresh} />}>
      <OfflineBanner />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        <ScopePills withRadar />
      </ScrollView>
      <FeedList key={`${area.key} ${radar}`} isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
});
