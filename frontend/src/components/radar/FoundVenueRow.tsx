import { distanceM } from '@nightlife/contract/rules/distance';
import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editVenue, useIsOnRadar } from '../../queries/radar-edits';
import { formatDistance } from '../../services/format';
import { useDeviceLocation } from '../../store/slices/location';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

export function FoundVenueRow({ venue }: { venue: VenueRef }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: venueId, name, city } = venue;
  const onRadar = useIsOnRadar(venueId);
  const device = useDeviceLocation((location) => location.point);
  return (
    <Panel flush>
      <Row
        brief
        icon="location-outline"
        title={name}
        subtitle={device ? `${city} · ${formatDistance(distanceM(device, venue))}` : city}
        onPress={() => navigation.navigate('Venue', { venueId })}
        actions={
          <Button
            compact
            kind="tinted"
            accent={onRadar ? colors.green : colors.pink}
            icon={onRadar ? 'checkmark' : 'add'}
            title={t(onRadar ? 'radar.added' : 'radar.add')}
            label={t(onRadar ? 'radar.addedNamed' : 'radar.addNamed', { name })}
            onPress={() => editVenue({ venue, onRadar: !onRadar })}
          />
        }
      />
    </Panel>
  );
}
