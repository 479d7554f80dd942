import { useState, type ReactElement } from 'react';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { FeedList } from '../../components/feed/FeedList';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { ScopePills } from '../../components/feed/ScopePills';
import { ChipStrip } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { relocateIfFollowing, useArea } from '../../queries/area';
import { reloadFeed } from '../../queries/feed';
import { refreshHotVenues } from '../../queries/hot-venues';
import { useView } from '../../store/slices/view';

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
      <ChipStrip>
        <ScopePills withRadar />
      </ChipStrip>
      <FeedList key={`${area.key} ${radar}`} isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
}
