import { MIN_POSTS_FOR_RATIO } from '@nightlife/contract/limits';
import type { VenueSummary } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../services/format';
import { colors, heat } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface VenueSummaryPanelProps {
  summary: VenueSummary;
  now: number;
}

export function VenueSummaryPanel({ summary, now }: VenueSummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  const { occupancy, vibe, genderRatioWomenPct: ratio, postCount, latestAt } = summary;
  const cells = [
    {
      label: t('venue.summary.occupancy'),
      value: occupancy && t(`common.occupancy.${occupancy}`),
      color: occupancy ? heat[occupancy].text : undefined,
    },
    {
      label: t('venue.summary.vibe'),
      value: vibe && t(`common.vibe.${vibe}`),
      color: colors.purple,
    },
    {
      label: t('venue.summary.ratio'),
      value: ratio === null ? null : t('venue.summary.percent', { percent: Math.round(ratio) }),
      color: colors.cyan,
    },
  ];

  return (
    <Panel role="region" aria-label={t('venue.summary.title')}>
      <View style={styles.cells}>
        {cells.map(({ label, value, color }, index) => (
          <View key={label} accessible style={[styles.cell, index > 0 && styles.divided]}>
            <Text
              variant="heading"
              color={value ? color : colors.textMuted}
              maxFontSizeMultiplier={1.15}
            >
              {value ?? t('venue.summary.unknown')}
            </Text>
            <Text variant="label" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="meta" color={colors.textMuted} center>
        {latestAt
          ? t('venue.summary.basis', { count: postCount, age: formatAge(latestAt, now) })
          : t('venue.summary.none')}
        {latestAt && ratio === null
          ? `\n${t('venue.summary.ratioNeeds', { count: MIN_POSTS_FOR_RATIO })}`
          : null}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', marginHorizontal: -space.lg },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
