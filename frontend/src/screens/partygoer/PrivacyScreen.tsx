import type { PrivacySettings } from '@nightlife/contract/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/ui/Header';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SectionBreak } from '../../components/ui/SectionBreak';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useMe } from '../../queries/me';
import { useSavePrivacy } from '../../queries/privacy';
import { colors } from '../../theme/colors';

const SWITCHES = ['findableByName', 'listedAsGoing', 'strangersMayMessage'] as const;
const ALWAYS = [
  { name: 'tonight', icon: 'lock-closed-outline' },
  { name: 'unnamed', icon: 'eye-off-outline' },
] as const;

function PrivacySwitch({
  name,
  saved,
}: {
  name: keyof PrivacySettings;
  saved: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const save = useSavePrivacy();
  const isOn = save.isPending ? !!save.variables[name] : saved;
  return (
    <SwitchRow
      title={t(`settings.privacy.switches.${name}.title`)}
      subtitle={t(`settings.privacy.switches.${name}.${isOn ? 'on' : 'off'}`)}
      value={isOn}
      onChange={(value) => save.mutate({ [name]: value })}
    />
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  return (
    <Screen scroll header={<Header title={t('settings.privacy.title')} />}>
      <Panel flush>
        {me &&
          SWITCHES.map((name) => <PrivacySwitch key={name} name={name} saved={me.privacy[name]} />)}
      </Panel>
      <View>
        <SectionBreak label={t('settings.privacy.alwaysTitle')} accent={colors.green} />
        <Panel flush>
          {ALWAYS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`settings.privacy.always.${name}.title`)}
              subtitle={t(`settings.privacy.always.${name}.subtitle`)}
            />
          ))}
        </Panel>
      </View>
    </Screen>
  );
}
