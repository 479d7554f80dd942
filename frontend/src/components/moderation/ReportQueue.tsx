import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportedItems } from '../../queries/moderation';
import { formatAge } from '../../services/format';
import { formatDayAndTime } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { Decisions } from './Decisions';
import { ModeratedContent } from './ModeratedContent';
import { ReportedPosts } from './ReportedPosts';

/** Where and when the item appeared. A person has neither, nor has what its author deleted. */
function Setting({ item, now }: { item: ReportedItem; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const { targetKind, place, time, timeZone } = item;
  if (!time) return null;
  const where = place
    ? t(`moderation.reports.${targetKind === 'message' ? 'inChat' : 'atVenue'}`, { place })
    : t('moderation.reports.inDirectChat');
  const when = timeZone ? formatDayAndTime(time, timeZone) : formatAge(time, now);
  return <Text variant="meta" color={colors.textMuted}>{`${where} · ${when}`}</Text>;
}

function ReportCard({ item, now }: { item: ReportedItem; now: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel role="article">
      <ChipRow>
        <Badge accent={colors.staff} label={t(`moderation.reports.kind.${item.targetKind}`)} />
        <Chip icon="flag" label={t('moderation.reports.count', { count: item.reportCount })} />
        {item.hidden && (
          <Chip icon="eye-off" accent={colors.orange} label={t('moderation.reports.hidden')} />
        )}
        {item.deleted && (
          <Chip
            icon="trash"
            label={t(
              item.targetKind === 'user'
                ? 'moderation.reports.accountDeleted'
                : 'moderation.reports.deleted',
            )}
          />
        )}
      </ChipRow>
      <ModeratedContent {...item} />
      <Setting item={item} now={now} />
      {item.reports.map(({ id, reason, createdAt }) => (
        <View key={id} style={styles.reason}>
          <Text variant="strong" color={colors.textSoft}>
            {reason || t('moderation.reports.reasonErased')}
          </Text>
          <Text variant="meta" color={colors.textMuted}>
            {formatAge(createdAt, now)}
          </Text>
        </View>
      ))}
      {item.posts.length > 0 && <ReportedPosts posts={item.posts} />}
      <Decisions item={item} />
    </Panel>
  );
}

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedList
      query={useReportedItems()}
      keyOf={(item) => item.id}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          accent={colors.staff}
          title={t('moderation.reports.empty')}
          message={t('moderation.reports.emptyHint')}
        />
      }
    >
      {(item) => <ReportCard item={item} now={now} />}
    </PagedList>
  );
}

const styles = StyleSheet.create({
  reason: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.staff },
});
