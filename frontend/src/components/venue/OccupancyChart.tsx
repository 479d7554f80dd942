import { OCCUPANCIES, type Occupancy } from '@nightlife/contract/enums';
import { OCCUPANCY_SLOT_MS } from '@nightlife/contract/limits';
import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockAt } from '../../services/party/party-times';
import { colors, heat } from '../../theme/colors';
import { space } from '../../theme/layout';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';

const SLOTS = { min: 8, max: 24 };
const HEIGHT = 72;

interface OccupancyChartProps {
  venue: Pick<VenueDetail, 'occupancyHistory' | 'timeZone'>;
  now: number;
}

const nearestOccupancy = (level: number): Occupancy => OCCUPANCIES[Math.round(level)] ?? 'packed';

/** One bar for each half hour up to now. A half hour without posts is a gap, not an empty room. */
export function OccupancyChart({ venue, now }: OccupancyChartProps): ReactElement | null {
  const { t } = useTranslation();
  const slotOf = (time: number): number => Math.floor(time / OCCUPANCY_SLOT_MS);
  const readings = venue.occupancyHistory
    .map(({ at, level }) => ({ slot: slotOf(Date.parse(at)), level }))
    .filter(({ slot }) => slot > slotOf(now) - SLOTS.max);
  const [earliest] = readings;
  if (!earliest) return null;

  const last = Math.max(slotOf(now), ...readings.map(({ slot }) => slot));
  const first = Math.min(earliest.slot, last - SLOTS.min + 1);
  const slots = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const clock = (slot: number): string => clockAt(slot * OCCUPANCY_SLOT_MS, venue.timeZone);
  const spoken = readings.map(({ slot, level }) =>
    t('venue.chart.point', {
      time: clock(slot),
      occupancy: t(`common.occupancy.${nearestOccupancy(level)}`),
    }),
  );

  return (
    <View>
      <SectionBreak label={t('venue.chart.title')} />
      <View accessible role="img" aria-label={spoken.join('. ')} style={styles.chart}>
        <View style={styles.scale}>
          <AxisLabel text={t('common.occupancy.packed')} />
          <AxisLabel text={t('common.occupancy.empty')} />
        </View>
        <View style={styles.plot}>
          <View style={styles.bars}>
            {slots.map((slot) => {
              const level = readings.find((reading) => reading.slot === slot)?.level;
              const look = level !== undefined && {
                height: ((level + 1) / OCCUPANCIES.length) * HEIGHT,
                backgroundColor: heat[nearestOccupancy(level)].rim,
              };
              return <View key={slot} style={[styles.bar, look]} />;
            })}
          </View>
          <View style={styles.times}>
            <AxisLabel text={clock(first)} />
            <AxisLabel text={t('venue.chart.now')} />
          </View>
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="meta" color={colors.textMuted} maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.md, paddingTop: space.xs },
  scale: { height: HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, gap: space.xs },
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  bar: { flex: 1, height: 3, borderRadius: 5, backgroundColor: colors.border },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
