import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { Text } from '../ui/Text';

export function FriendsGoing({
  friends,
  isOver,
}: {
  friends: Person[];
  isOver: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const [name, other = ''] = friends.slice(0, 2).map(({ displayName }) => displayName);
  if (!name) return null;
  const wording = friends.length > 2 ? 'many' : other ? 'two' : 'one';
  return (
    <Text variant="meta" color={colors.green}>
      {t(`parties.${isOver ? 'friendsWent' : 'friendsGoing'}.${wording}`, {
        name,
        other,
        more: friends.length - 1,
      })}
    </Text>
  );
}
