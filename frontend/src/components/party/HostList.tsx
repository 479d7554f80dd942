import type { PartyHost } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ChipRow } from '../ui/Chip';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SectionBreak } from '../ui/SectionBreak';
import { RoleBadge } from './RoleBadge';

export function HostList({ hosts }: { hosts: PartyHost[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hosts.length === 0) return null;
  return (
    <View>
      <SectionBreak label={t('parties.hosts')} accent={colors.gold} />
      <Panel flush>
        {hosts.map(({ person, role, accepted }) => (
          <Row
            key={person.id}
            title={person.displayName}
            leading={<Avatar user={person} ring={colors.gold} />}
            onPress={() => navigation.navigate('Profile', { userId: person.id })}
          >
            <ChipRow>
              <RoleBadge role={role} />
              {!accepted && <Badge label={t('parties.invited')} accent={colors.textMuted} />}
            </ChipRow>
          </Row>
        ))}
      </Panel>
    </View>
  );
}
