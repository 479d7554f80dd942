import type { RadarVenue } from '@nightlife/contract/schemas/radar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { editVenue } from '../../queries/radar-edits';
import { showToast } from '../../store/slices/overlays';
import { HeatCard } from '../ui/HeatCard';
import { Row } from '../ui/Row';
import { ReadingLine } from '../venue/ReadingLine';
import { RowControl } from './RowControl';
import { SwipeToRemove } from './SwipeToRemove';

export function VenueRow({ entry }: { entry: RadarVenue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venue, reading } = entry;
  const { id: venueId, name, city } = venue;
  const bell = {
    isOn: entry.alertWhenPacked,
    label: t('radar.alert', { name }),
    promise: t('radar.alertOn', { name }),
    set: (alertWhenPacked: boolean) => editVenue({ venue, onRadar: true, alertWhenPacked }),
  };

  const remove = (): Promise<void> => {
    showToast({
      message: t('radar.removed', { name }),
      action: { label: t('common.undo'), onPress: () => bell.set(bell.isOn) },
    });
    return editVenue({ venue, onRadar: false });
  };

  return (
    <SwipeToRemove onRemove={remove}>
      {(unlessSwiping) => (
        <HeatCard occupancy={reading.occupancy} contentStyle={styles.card}>
          <Row
            brief
            title={name}
            subtitle={reading.occupancy ? undefined : t('radar.noReading', { city })}
            onPress={unlessSwiping(() => navigation.navigate('Venue', { venueId }))}
            actions={
              <RowControl name={name} bell={bell} onRemove={remove} unlessSwiping={unlessSwiping} />
            }
          >
            {reading.occupancy && <ReadingLine reading={reading} />}
          </Row>
        </HeatCard>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, paddingLeft: 5 } });
