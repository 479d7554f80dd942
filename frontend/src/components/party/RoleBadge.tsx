import type { HostRole } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { Badge } from '../ui/Badge';

export function RoleBadge({ role }: { role: HostRole }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.role.${role}`)} accent={colors.gold} />;
}
