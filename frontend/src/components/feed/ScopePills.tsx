import { FEED_SCOPES } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseScope, showRadar, useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { ChipRow, FilterChip } from '../ui/Chip';

const SCOPE_ICONS = { local: 'location', global: 'earth' } as const;

/** The Local/Global toggle. Every tab that shows it shares the one choice. */
export function ScopePills({ withRadar = false }: { withRadar?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { scope, radar } = useView();
  return (
    <ChipRow>
      <ChipRow label={t('feed.scope.label')}>
        {FEED_SCOPES.map((option) => (
          <FilterChip
            key={option}
            icon={SCOPE_ICONS[option]}
            label={t(`feed.scope.${option}`)}
            selected={option === scope}
            onPress={() => chooseScope(option)}
          />
        ))}
      </ChipRow>
      {withRadar && (
        <FilterChip
          role="checkbox"
          icon="radio"
          accent={colors.green}
          label={t('feed.radar')}
          selected={radar}
          onPress={() => showRadar(!radar)}
        />
      )}
    </ChipRow>
  );
}
