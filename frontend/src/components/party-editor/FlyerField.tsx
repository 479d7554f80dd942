import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhoto } from '../../services/photos';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Flyer } from '../party/Flyer';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import type { PartyValues } from './party-form';

interface FlyerFieldProps {
  value: PartyValues['flyer'];
  onChange: (flyer: PartyValues['flyer']) => void;
}

export function FlyerField({ value: { key, uri }, onChange }: FlyerFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasFlyer = Boolean(key ?? uri);
  const pick = (): Promise<unknown> =>
    pickPhoto().then((photo) => photo && onChange({ key: null, uri: photo.uri }), showError);

  return (
    <FieldFrame label={t('partyEditor.flyer')}>
      <Panel flush>
        <Row
          title={t(hasFlyer ? 'partyEditor.changeFlyer' : 'partyEditor.addFlyer')}
          leading={<Flyer flyerKey={key} uri={uri} width={54} height={72} />}
          onPress={pick}
          actions={
            hasFlyer && (
              <IconButton
                kind="plain"
                icon="trash-outline"
                color={colors.textSoft}
                label={t('partyEditor.removeFlyer')}
                onPress={() => onChange({ key: null })}
              />
            )
          }
        />
      </Panel>
    </FieldFrame>
  );
}
