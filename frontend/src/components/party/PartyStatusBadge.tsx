import { isOnNow } from '@nightlife/contract/rules/nights';
import type { PartyCard } from '@nightlife/contract/schemas/party';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { statusAt } from '../../services/party/party-times';
import { colors } from '../../theme/colors';
import { Badge } from '../ui/Badge';
import { useNow } from '../ui/use-now';

const ACCENTS = { draft: colors.gold, cancelled: colors.error, ended: colors.textMuted };

/** Draws nothing for a published party that has yet to start. */
export function PartyStatusBadge({ party }: { party: PartyCard }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const status = statusAt(party, now);
  if (status !== 'published') {
    return <Badge label={t(`parties.status.${status}`)} accent={ACCENTS[status]} />;
  }
  return isOnNow(party, now) ? (
    <Badge live label={t('parties.status.onNow')} accent={colors.green} />
  ) : null;
}
