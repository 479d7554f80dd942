import { MIN_POSTS_FOR_RATIO } from '@nightlife/contract/limits';
import { ageReading, type Reading } from '@nightlife/contract/rules/reading';
import type { VenueNow, VenueSummary } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../services/format';
import { colors, heat, tint } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { QueueChip } from '../feed/PostTags';
import { Chip, ChipRow } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { FriendsThere } from './FriendsThere';
import { musicOf, sayersOf, TREND_ICONS } from './reading-text';

/** The tags of the latest post, and the average ratio. */
function LatestTags({ summary }: { summary: VenueSummary }): ReactElement {
  const { t } = useTranslation();
  const { occupancy, vibe, genderRatioWomenPct: ratio } = summary;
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
  );
}

function CrowdFacts({
  reading,
  summary,
}: {
  reading: Reading;
  summary: VenueSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { occupancy, trend, queue } = reading;
  const music = musicOf(reading);
  const disagrees = occupancy && occupancy !== summary.occupancy;
  return (
    <>
      {disagrees && (
        <Text variant="strong" center style={[styles.disagreement, tint(heat[occupancy].rim)]}>
          {t('venue.summary.disagrees', {
            occupancy: t(`common.occupancy.${occupancy}`),
            sayers: sayersOf(reading),
          })}
        </Text>
      )}
      <ChipRow style={styles.chips}>
        {trend && (
          <Chip
            icon={TREND_ICONS[trend]}
            label={t(`venue.trend.${trend}`)}
            accent={trend === 'filling' ? colors.green : undefined}
          />
        )}
        {music && <Chip icon="musical-notes" label={music} />}
        {queue && <QueueChip queue={queue} />}
        {!disagrees && <Chip icon="people" label={sayersOf(reading)} />}
      </ChipRow>
    </>
  );
}

/** It ages by the phone's clock, so a page that was saved hours ago claims nothing about now. */
export function VenueSummaryPanel({ venue, now }: { venue: VenueNow; now: number }): ReactElement {
  const { t } = useTranslation();
  const { summary, friends } = venue;
  const reading = ageReading(venue.reading, now);
  return (
    <Panel role="region" aria-label={t('venue.summary.title')}>
      {reading.latestAt ? (
        <>
          <LatestTags summary={summary} />
          <CrowdFacts reading={reading} summary={summary} />
          <Text variant="meta" color={colors.textMuted} center>
            {t('venue.summary.basis', {
              count: summary.postCount,
              age: formatAge(reading.latestAt, now),
            })}
            {summary.genderRatioWomenPct === null &&
              `\n${t('venue.summary.ratioNeeds', { count: MIN_POSTS_FOR_RATIO })}`}
          </Text>
          {friends.length > 0 && <FriendsThere friends={friends} />}
        </>
      ) : (
        <View style={styles.silence}>
          <Text variant="strong">{t('venue.summary.none')}</Text>
          <Text color={colors.textSoft}>{t('venue.summary.invite')}</Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', marginHorizontal: -space.lg },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  disagreement: { padding: space.sm, borderRadius: radius.chip, borderWidth: 1 },
  chips: { justifyContent: 'center' },
  silence: { gap: 2 },
});
