import { HOST_ROLES, type HostRole } from '@nightlife/contract/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { ChipRow, FilterChip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FieldFrame } from '../ui/FieldFrame';
import { Panel } from '../ui/Panel';
import { SectionBreak } from '../ui/SectionBreak';
import { Text } from '../ui/Text';
import type { Form } from '../ui/use-form';
import type { PartyValues } from './party-form';

interface RoleChoiceProps {
  label: string;
  value: HostRole;
  onChange: (role: HostRole) => void;
}

function RoleChoice({ label, value, onChange }: RoleChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow label={label}>
      {HOST_ROLES.map((role) => (
        <FilterChip
          key={role}
          accent={colors.gold}
          label={t(`common.role.${role}`)}
          selected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </ChipRow>
  );
}

export function HostsSection({ form }: { form: Form<PartyValues> }): ReactElement {
  const { t } = useTranslation();
  const { myRole, coHosts } = form.values;

  return (
    <View style={styles.section}>
      <SectionBreak label={t('partyEditor.hosts')} accent={colors.gold} />
      <FieldFrame label={t('partyEditor.myRole')}>
        <RoleChoice
          label={t('partyEditor.myRole')}
          value={myRole}
          onChange={(role) => form.setFieldValue('myRole', role)}
        />
      </FieldFrame>
      {coHosts.map((coHost, index) => {
        const number = index + 1;
        return (
          <Panel key={number}>
            <Field
              {...form.field(`coHosts.${index}.username`)}
              label={t('partyEditor.coHost', { number })}
              placeholder={t('partyEditor.coHostPlaceholder')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <RoleChoice
              label={t('partyEditor.coHostRole', { number })}
              value={coHost.role}
              onChange={(role) => form.setFieldValue(`coHosts.${index}.role`, role)}
            />
            <Button
              compact
              kind="plain"
              accent={colors.error}
              title={t('partyEditor.removeCoHost', { number })}
              onPress={() =>
                form.setFieldValue(
                  'coHosts',
                  coHosts.filter((other) => other !== coHost),
                )
              }
            />
          </Panel>
        );
      })}
      {coHosts.length > 0 && (
        <Text variant="meta" color={colors.textMuted}>
          {t('partyEditor.coHostsHint')}
        </Text>
      )}
      <Button
        compact
        kind="tinted"
        accent={colors.gold}
        icon="add"
        title={t('partyEditor.addCoHost')}
        onPress={() =>
          form.setFieldValue('coHosts', [...coHosts, { username: '', role: 'performer' }])
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
