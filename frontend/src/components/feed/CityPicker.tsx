import type { City } from '@nightlife/contract/schemas/venue';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitySearch } from '../../queries/cities';
import { useView, chooseCity } from '../../store/slices/view';
import { colors } from '../../theme/colors';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { QueryState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { SectionBreak } from '../ui/SectionBreak';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDebounced } from '../ui/use-debounced';
import { followMyLocation } from './follow-my-location';

function isSameCity(a: City, b: City | null): boolean {
  return a.lat === b?.lat && a.lng === b.lng;
}

function CityChoices({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const chosen = useView((view) => view.city);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const matches = useCitySearch(search);

  const cityRow = (city: City): ReactElement => (
    <Row
      key={`${city.name} ${city.lat} ${city.lng}`}
      icon="location-outline"
      title={city.name}
      subtitle={[city.state, city.country].filter(Boolean).join(', ')}
      trailing={isSameCity(city, chosen) ? <Icon name="checkmark" color={colors.pink} /> : null}
      onPress={() => {
        chooseCity(city);
        onDone();
      }}
    />
  );

  return (
    <>
      <SearchField label={t('cities.search')} value={typed} onChangeText={setTyped} />
      {typed === '' && (
        <Panel flush accent={colors.green}>
          <Row
            icon="navigate"
            color={colors.green}
            title={t('cities.useLocation')}
            subtitle={t('cities.useLocationHint')}
            trailing={null}
            onPress={() => {
              onDone();
              void followMyLocation();
            }}
          />
        </Panel>
      )}
      <QueryState query={matches}>
        {(cities) =>
          cities.length > 0 ? (
            <>
              {search === '' && !matches.isPlaceholderData && (
                <SectionBreak label={t('cities.busy')} accent={colors.orange} />
              )}
              <Panel flush>{cities.map(cityRow)}</Panel>
            </>
          ) : (
            <Text center color={colors.textSoft}>
              {search ? t('cities.noMatch', { search }) : t('cities.prompt')}
            </Text>
          )
        }
      </QueryState>
    </>
  );
}

interface CityPickerProps {
  visible: boolean;
  onClose: () => void;
}

export function CityPicker({ visible, onClose }: CityPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall visible={visible} title={t('cities.title')} onClose={onClose}>
      <CityChoices onDone={onClose} />
    </Sheet>
  );
}
