import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resolveReport, useReportedItems } from '../../queries/moderation';
import { formatAge } from '../../services/format';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Photo } from '../ui/Photo';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { ModeratorButton } from './ModeratorButton';

function Decisions({ item: { id, targetKind, author } }: { item: ReportedItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.decisions}>
      <ModeratorButton
        kind="secondary"
        title={t('moderation.reports.dismiss')}
        act={() => resolveReport(id, 'dismiss')}
        done={t('moderation.reports.dismissed')}
        style={styles.decision}
      />
      <ModeratorButton
        title={t('moderation.reports.hide')}
        question={{
          title: t('moderation.reports.hideTitle'),
          message: t(`moderation.reports.hideMessage.${targetKind}`),
        }}
        act={() => resolveReport(id, 'hide')}
        done={t('moderation.reports.hid')}
        style={styles.decision}
      />
      {author && (
        <ModeratorButton
          kind="danger"
          title={t('moderation.reports.ban')}
          question={{
            title: t('moderation.reports.banTitle', { name: author.displayName }),
            message: t('moderation.reports.banMessage'),
          }}
          act={() => resolveReport(id, 'ban')}
          done={t('moderation.reports.banned', { name: author.displayName })}
          style={styles.decision}
        />
      )}
    </View>
  );
}

function ReportCard({ item, now }: { item: ReportedItem; now: number }): ReactElement {
  const { t } = useTranslation();
  const { author } = item;
  return (
    <Panel role="article">
      <ChipRow>
        <Badge accent={colors.staff} label={t(`moderation.reports.kind.${item.targetKind}`)} />
        <Chip icon="flag" label={t('moderation.reports.count', { count: item.reportCount })} />
        {item.hidden && (
          <Chip icon="eye-off" accent={colors.orange} label={t('moderation.reports.hidden')} />
        )}
      </ChipRow>
      <Row
        title={author?.displayName ?? t('common.deletedUser')}
        subtitle={author ? t('profile.handle', { username: author.username }) : undefined}
        leading={<Avatar user={author && { displayName: author.displayName }} />}
        style={styles.author}
      />
      {item.photoKey && (
        <Photo
          restricted
          photoKey={item.photoKey}
          size="full"
          contentFit="contain"
          label={t('moderation.reports.photo')}
          style={styles.photo}
        />
      )}
      {item.text ? <Text selectable>{item.text}</Text> : null}
      {item.reports.map(({ id, reason, createdAt }) => (
        <View key={id} style={styles.reason}>
          <Text variant="strong" color={colors.textSoft}>
            {reason}
          </Text>
          <Text variant="meta" color={colors.textMuted}>
            {formatAge(createdAt, now)}
          </Text>
        </View>
      ))}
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
  author: { marginHorizontal: -14, marginVertical: -space.md },
  photo: { height: 240, borderRadius: radius.field, backgroundColor: colors.page },
  reason: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.staff },
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  decision: { flexGrow: 1 },
});
