import type { UsualNight, VenueDetail } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function describeNight({ weekday, hour, occupancy, genre }: UsualNight): string {
  return t(genre ? 'venue.usual.nightWithGenre' : 'venue.usual.night', {
    weekday: t(`venue.usual.weekday.${WEEKDAYS[weekday] ?? 'sun'}`),
    occupancy: t(`common.occupancy.${occupancy}`).toLowerCase(),
    time: `${String(hour).padStart(2, '0')}:00`,
    genre: genre ? t(`venue.genre.${genre}`).toLowerCase() : '',
  });
}

/** It has none of the heat colours, so that nobody takes it for a live reading. */
export function UsualNights({ nights }: { nights: UsualNight[] }): ReactElement | null {
  if (nights.length === 0) return null;
  return (
    <View>
      <SectionBreak label={t('venue.usual.title')} accent={colors.purple} />
      <Panel>
        {nights.map((night) => (
          <Text key={night.weekday}>{describeNight(night)}</Text>
        ))}
        <Text variant="meta" color={colors.textMuted}>
          {t('venue.usual.basis')}
        </Text>
      </Panel>
    </View>
  );
}

export function VenueFacts({ venue }: { venue: VenueDetail }): ReactElement | null {
  const { openingHours, website } = venue;
  if (!openingHours && !website) return null;
  return (
    <View>
      <SectionBreak label={t('venue.about.title')} accent={colors.cyan} />
      <Panel flush>
        {openingHours && (
          <Row
            icon="time-outline"
            title={t('venue.about.hours')}
            subtitle={openingHours.replace(/\s*;\s*/g, '\n')}
          />
        )}
        {website && (
          <Row
            brief
            role="link"
            icon="globe-outline"
            title={t('venue.about.website')}
            subtitle={website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
            onPress={() => void Linking.openURL(website).catch(showError)}
          />
        )}
      </Panel>
    </View>
  );
}
