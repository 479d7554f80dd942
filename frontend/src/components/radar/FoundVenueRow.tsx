import type { NearbyVenue } from '@nightlife/contract/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetRadarVenue } from '../../queries/radar';
import { formatDistance } from '../../services/format';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

export function FoundVenueRow({
  venue,
  onRadar,
}: {
  venue: NearbyVenue;
  onRadar: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setVenue = useSetRadarVenue();
  const { id: venueId, name, city, distanceM } = venue;
  return (
    <Panel flush>
      <Row
        icon="location-outline"
        title={name}
        subtitle={distanceM === null ? city : `${city} · ${formatDistance(distanceM)}`}
        onPress={() => navigation.navigate('Venue', { venueId })}
        actions={
          <Button
            compact
            kind="tinted"
            accent={onRadar ? colors.green : colors.pink}
            icon={onRadar ? 'checkmark' : 'add'}
            title={t(onRadar ? 'radar.added' : 'radar.add')}
            label={t(onRadar ? 'radar.removeNamed' : 'radar.addNamed', { name })}
            loading={setVenue.isPending}
            onPress={() => setVenue.mutate({ venueId, onRadar: !onRadar })}
          />
        }
      />
    </Panel>
  );
}
