import { distanceM, type Point } from '@nightlife/contract/rules/distance';
import type { ReactElement } from 'react';
import type { KnownVenue } from '../../queries/local-venues';
import { formatAddress, formatDistance } from '../../services/format';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

/** Lines a row's text up with the sheet's own. */
export const ROWS_IN_SHEET = { marginHorizontal: -14 };

interface VenuePickerRowsProps {
  venues: KnownVenue[];
  /** Distances are shown from here. */
  from: Point | null;
  onPick: (venue: KnownVenue) => void;
}

export function VenuePickerRows({ venues, from, onPick }: VenuePickerRowsProps): ReactElement[] {
  return venues.map((venue) => (
    <Row
      key={venue.id}
      brief
      title={venue.name}
      subtitle={formatAddress(venue)}
      trailing={from && <Chip label={formatDistance(distanceM(from, venue))} />}
      onPress={() => onPick(venue)}
    />
  ));
}
