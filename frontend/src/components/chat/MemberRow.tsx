import type { ChatMember } from '@nightlife/contract/schemas/chat';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { handleOf } from '../../services/format';
import { colors } from '../../theme/colors';
import { fontScale } from '../../theme/font-scale';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { RoleBadge } from '../party/RoleBadge';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MemberRowProps {
  member: ChatMember;
  onOptions: (member: ChatMember) => void;
}

function aboutMember(member: ChatMember): string {
  const { friendship, partiesInCommon: count, blocked } = member;
  if (friendship === 'self') return t('chat.you');
  if (blocked) return t('chat.members.blocked');
  const detail = count > 0 ? t('chat.members.inCommon', { count }) : handleOf(member);
  return friendship === 'friends' ? t('chat.members.friend', { detail }) : detail;
}

export function MemberRow({ member, onOptions }: MemberRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId, displayName: name, role, isHere, silenced, blocked } = member;
  const isSelf = member.friendship === 'self';

  return (
    <View style={[styles.row, isSelf && styles.withoutOptions]}>
      <Touchable
        onPress={() => (blocked ? onOptions(member) : navigation.navigate('Profile', { userId }))}
        style={styles.main}
      >
        <Avatar user={member} size={40} ring={role ? colors.gold : undefined} />
        <View style={styles.facts}>
          <View style={styles.lines}>
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="meta" color={colors.textMuted}>
              {aboutMember(member)}
            </Text>
          </View>
          {role && <RoleBadge role={role} />}
          {silenced && <Badge label={t('chat.members.silenced')} accent={colors.error} />}
          {isHere && <Badge label={t('chat.members.here')} accent={colors.green} />}
        </View>
      </Touchable>
      {!isSelf && (
        <IconButton
          kind="plain"
          icon="ellipsis-horizontal"
          color={colors.textSoft}
          label={t('chat.members.options', { name })}
          onPress={() => onOptions(member)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  withoutOptions: { paddingRight: TOUCH_TARGET },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  // The badges drop below the name before that gets too narrow to read.
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale },
});
