import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeedHeader } from '../../components/feed/FeedHeader';
import { FeedList } from '../../components/feed/FeedList';
import type { Refreshing } from '../../components/feed/FeedStates';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { useHeight } from '../../components/feed/use-height';
import { ViewBar } from '../../components/feed/ViewBar';
import { BannerSlot } from '../../components/notifications/BannerSlot';
import { FilterBar } from '../../components/places/FilterBar';
import { PlacesList } from '../../components/places/PlacesList';
import { Screen, useBottomClearance } from '../../components/ui/Screen';
import { relocateIfFollowing } from '../../queries/area';
import { reloadFeed } from '../../queries/feed';
import { keyOf, useOutlook } from '../../queries/feed-view';
import { useIsLaunching } from '../../queries/Launch';
import { refreshPlaces } from '../../queries/places';
import { useFinder } from '../../store/slices/finder';
import { space, TOUCH_TARGET } from '../../theme/layout';

function Choices(): ReactElement {
  if (useIsLaunching()) return <View style={styles.twoBars} />;
  return (
    <>
      <ViewBar />
      <FilterBar />
      <BannerSlot top={space.sm} />
    </>
  );
}

/** Posts or Places, told how much of the screen is left for it. */
function ChosenList(refreshing: Refreshing): ReactElement {
  const outlook = useOutlook();
  const list = useFinder((finder) => finder.list);
  const sort = useFinder((finder) => (outlook.area.origin ? finder.sort : 'hot'));
  const [height, setHeight] = useState(0);
  // The clearance includes a margin, which a row's own gap makes needless here.
  const room = height - useBottomClearance() + space.lg;
  const key = JSON.stringify(keyOf(outlook));
  return (
    <View {...useHeight(setHeight)} style={styles.fill}>
      {list === 'posts' ? (
        <FeedList key={key} room={room} {...refreshing} />
      ) : (
        <PlacesList key={key} sort={sort} room={room} {...refreshing} />
      )}
    </View>
  );
}

export function FeedScreen(): ReactElement {
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    relocateIfFollowing();
    await Promise.all([reloadFeed(), refreshPlaces()]);
    setRefreshing(false);
  }

  return (
    <Screen header={<FeedHeader isRefreshing={isRefreshing} onRefresh={refresh} />}>
      <OfflineBanner />
      <Choices />
      <ChosenList isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, twoBars: { height: 2 * TOUCH_TARGET } });
