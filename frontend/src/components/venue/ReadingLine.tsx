import { ageReading, NO_READING, type Reading } from '@nightlife/contract/rules/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge, joinFacts } from '../../services/format';
import { colors, heat } from '../../theme/colors';
import { Text } from '../ui/Text';
import { useNow } from '../ui/use-now';
import { musicOf } from './reading-text';

interface ReadingLineProps {
  reading: Reading | null | undefined;
}

/** As `Packed · Filling · Techno · 4 min ago`. It draws nothing once the reading has aged out. */
export function ReadingLine({ reading }: ReadingLineProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const aged = ageReading(reading ?? NO_READING, now);
  const { occupancy, trend, latestAt } = aged;
  if (!occupancy || !latestAt) return null;
  const change = trend && trend !== 'steady' && t(`venue.trend.${trend}`);
  return (
    <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.5}>
      <Text variant="meta" color={heat[occupancy].text} maxFontSizeMultiplier={1.5}>
        {t(`common.occupancy.${occupancy}`)}
      </Text>
      {` · ${joinFacts(change, musicOf(aged), formatAge(latestAt, now))}`}
    </Text>
  );
}
