import { LOCAL_RADIUS_M } from '@nightlife/contract/limits';
import { distanceM } from '@nightlife/contract/rules/distance';
import type { RadarVenue } from '@nightlife/contract/schemas/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyVenues } from '../../queries/local-venues';
import { useDeviceLocation } from '../../store/slices/location';
import { useView } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { SectionBreak } from '../ui/SectionBreak';
import { FoundVenueRow } from './FoundVenueRow';

const SUGGESTIONS = 4;

/** Gives someone who knows no names yet a way to start. */
export function SuggestedVenues({ followed }: { followed: RadarVenue[] }): ReactElement | null {
  const { t } = useTranslation();
  const city = useView((view) => view.city);
  const centre = useDeviceLocation((location) => location.point) ?? city;
  const suggestions = useNearbyVenues(centre)
    .venues.filter((venue) => centre && distanceM(centre, venue) <= LOCAL_RADIUS_M)
    .filter(({ id }) => !followed.some(({ venue }) => venue.id === id))
    .slice(0, SUGGESTIONS);

  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionBreak kind="rule" label={t('radar.sections.nearby')} accent={colors.cyan} />
      {suggestions.map((venue) => (
        <FoundVenueRow key={venue.id} venue={venue} />
      ))}
    </>
  );
}
