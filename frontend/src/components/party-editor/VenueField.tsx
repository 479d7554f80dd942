import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnownVenue } from '../../queries/local-venues';
import { FieldFrame } from '../ui/FieldFrame';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { VenuePicker } from '../venue/VenuePicker';

interface VenueFieldProps {
  value: KnownVenue | null;
  error?: string;
  onChange: (venue: KnownVenue) => void;
}

export function VenueField({ value, error, onChange }: VenueFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <FieldFrame label={t('partyEditor.venue')} error={error}>
      <Panel flush>
        <Row
          brief
          icon="location-outline"
          title={value?.name ?? t('partyEditor.chooseVenue')}
          subtitle={value?.address ?? value?.city}
          onPress={() => setPicking(true)}
        />
      </Panel>
      <VenuePicker visible={isPicking} onPick={onChange} onClose={() => setPicking(false)} />
    </FieldFrame>
  );
}
