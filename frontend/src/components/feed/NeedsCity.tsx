import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../queries/area';
import { useDeviceLocation } from '../../store/slices/location';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CityPicker } from './CityPicker';
import { followMyLocation } from './follow-my-location';

/** A device that merely has no fix keeps its last list. One that may not be located does not. */
export function useNeedsCity(list: { data: unknown }): boolean {
  const isDenied = useDeviceLocation((location) => location.status === 'denied');
  return !useArea().query && (isDenied || !list.data);
}

/** Stands in for a Local list that has neither a position nor a city yet. */
export function NeedsCity(): ReactElement {
  const { t } = useTranslation();
  const status = useDeviceLocation((location) => location.status);
  const [isPicking, setPicking] = useState(false);
  const isLocating = status === 'locating' || status === 'found';
  return (
    <EmptyState
      icon="location-outline"
      accent={colors.pink}
      title={t(isLocating ? 'cities.locating' : 'cities.needed.title')}
      message={isLocating ? undefined : t(`cities.needed.${status}`)}
      action={{
        title: t('cities.title'),
        kind: isLocating ? 'secondary' : 'primary',
        onPress: () => setPicking(true),
      }}
    >
      {!isLocating && (
        <Button kind="plain" title={t('cities.useLocation')} onPress={followMyLocation} />
      )}
      <CityPicker visible={isPicking} onClose={() => setPicking(false)} />
    </EmptyState>
  );
}
