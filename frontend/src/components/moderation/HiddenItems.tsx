import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreItem, useHiddenItems } from '../../queries/moderation';
import { formatAge } from '../../services/format';
import { colors } from '../../theme/colors';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { useNow } from '../ui/use-now';
import { ModeratedContent } from './ModeratedContent';
import { ModeratorButton } from './ModeratorButton';

export function HiddenItems(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedList
      query={useHiddenItems()}
      keyOf={(item) => item.id}
      empty={
        <EmptyState
          icon="eye-off-outline"
          accent={colors.staff}
          title={t('moderation.hidden.empty')}
          message={t('moderation.hidden.emptyHint')}
        />
      }
    >
      {(item) => (
        <Panel role="article">
          <ChipRow>
            <Badge accent={colors.staff} label={t(`moderation.reports.kind.${item.targetKind}`)} />
            <Chip icon="eye-off" label={formatAge(item.hiddenAt, now)} />
          </ChipRow>
          <ModeratedContent {...item} />
          <ModeratorButton
            title={t('moderation.hidden.restore')}
            act={() => restoreItem(item.id)}
            done={t('moderation.hidden.restored')}
          />
        </Panel>
      )}
    </PagedList>
  );
}
