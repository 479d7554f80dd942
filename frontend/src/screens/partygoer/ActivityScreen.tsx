import { isUnread } from '@nightlife/contract/rules/activity';
import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { ListCell } from '../../components/ui/ListCell';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, useBottomClearance } from '../../components/ui/Screen';
import { SectionBreak } from '../../components/ui/SectionBreak';
import { useNow } from '../../components/ui/use-now';
import { markActivitySeen, useActivity, type HeldActivity } from '../../queries/activity';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';

type Entry = ActivityItem | 'new' | 'earlier';

const section = (heading: Entry, items: ActivityItem[]): Entry[] =>
  items.length > 0 ? [heading, ...items] : [];

function ActivityList({ items, seenAt }: HeldActivity): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // What was unread on arrival stays under New until the reader leaves.
  const [seenBefore] = useState(seenAt);
  const unread = items.filter((item) => isUnread(item, seenBefore));
  return (
    <FlashList
      data={[...section('new', unread), ...section('earlier', items.slice(unread.length))]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      CellRendererComponent={ListCell}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionBreak
              label={t(`activity.sections.${item}`)}
              accent={item === 'new' ? colors.pink : colors.textMuted}
            />
          </View>
        ) : (
          <ActivityRow item={item} now={now} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="notifications-outline"
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
          action={{ title: t('radar.invite.title'), onPress: () => navigation.navigate('MyLink') }}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
    />
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const activity = useActivity();
  const isFocused = useIsFocused();
  // Rows that arrive while the list is open are marked on leaving it, not one by one.
  useEffect(() => {
    if (!isFocused) return;
    markActivitySeen();
    return markActivitySeen;
  }, [isFocused, activity.dataUpdatedAt]);

  return (
    <Screen header={<Header title={t('activity.title')} />}>
      <OfflineBanner />
      <QueryState query={activity}>{(held) => <ActivityList {...held} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: GUTTER } });
