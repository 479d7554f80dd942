import type { ChatMember } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { RoleBadge } from '../party/RoleBadge';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

interface MemberRowProps {
  member: ChatMember;
  /** Given for a host. */
  onSilence?: (member: ChatMember, silenced: boolean) => void;
}

export function MemberRow({ member, onSilence }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, friendship, partiesInCommon: count, silenced, displayName: name } = member;
  const isFriend = friendship === 'friends';
  const inCommon = count > 0 ? t('chat.members.inCommon', { count }) : handleOf(member);

  return (
    <Panel flush>
      <Row
        title={name}
        subtitle={friendship === 'self' ? t('chat.you') : inCommon}
        leading={<Avatar user={member} size={44} ring={role ? colors.gold : undefined} />}
        onPress={() => navigation.navigate('Profile', { userId: member.id })}
        actions={
          onSilence && !role ? (
            <IconButton
              kind="plain"
              icon={silenced ? 'mic-off' : 'mic-outline'}
              color={silenced ? colors.error : colors.textSoft}
              label={t(silenced ? 'chat.members.unsilence' : 'chat.members.silence', { name })}
              onPress={() => onSilence(member, !silenced)}
            />
          ) : undefined
        }
      >
        {(role || isFriend || silenced) && (
          <ChipRow>
            {role && <RoleBadge role={role} />}
            {isFriend && <Badge label={t('chat.members.friend')} accent={colors.green} />}
            {silenced && <Badge label={t('chat.members.silenced')} accent={colors.error} />}
          </ChipRow>
        )}
      </Row>
    </Panel>
  );
}
