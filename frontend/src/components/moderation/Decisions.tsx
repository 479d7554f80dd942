import type { ReportedItem } from '@nightlife/contract/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resolveReport, restoreItem } from '../../queries/moderation';
import { nameOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { describeRefunds } from '../party/describe-refunds';
import { Text } from '../ui/Text';
import { ModeratorButton } from './ModeratorButton';

export function Decisions({ item }: { item: ReportedItem }): ReactElement {
  const { t } = useTranslation();
  const { id, targetKind, targetId, author } = item;
  if (!item.mayDecide)
    return <Text color={colors.textSoft}>{t('moderation.reports.ownCase')}</Text>;

  const hideSafeguard =
    targetKind === 'party'
      ? {
          question: {
            title: t('moderation.reports.hidePartyTitle'),
            message: async () =>
              `${t('moderation.reports.hidePartyMessage')} ${await describeRefunds(targetId)}`,
          },
        }
      : { undo: () => restoreItem(targetId) };
  return (
    <View style={styles.decisions}>
      <ModeratorButton
        kind="secondary"
        title={t('moderation.reports.dismiss')}
        act={() => resolveReport(id, 'dismiss')}
        done={t('moderation.reports.dismissed')}
        style={styles.decision}
      />
      {!item.deleted && (
        <ModeratorButton
          title={t('moderation.reports.hide')}
          {...hideSafeguard}
          act={() => resolveReport(id, 'hide')}
          done={t(`moderation.reports.hid.${targetKind}`)}
          style={styles.decision}
        />
      )}
      {item.mayBan && (
        <ModeratorButton
          kind="danger"
          title={t('moderation.reports.ban')}
          question={{
            title: t('moderation.reports.banTitle', { name: nameOf(author) }),
            message: t(
              author ? 'moderation.reports.banMessage' : 'moderation.reports.banDeletedMessage',
            ),
          }}
          act={() => resolveReport(id, 'ban')}
          done={t('moderation.reports.banned', { name: nameOf(author) })}
          style={styles.decision}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  decision: { flexGrow: 1 },
});
