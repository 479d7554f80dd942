import type { FriendshipState } from '@nightlife/contract/enums';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { editFriendship, useFriendship } from '../../queries/radar-edits';
import type { FriendshipEdit } from '../../services/radar/edited-radar';
import { confirm } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function confirmUnfriend({ displayName }: Person): Promise<boolean> {
  return confirm({
    title: t('profile.friendship.endTitle', { name: displayName }),
    message: t('profile.friendship.endMessage'),
    confirmLabel: t('profile.friendship.end'),
    destructive: true,
  });
}

/** What the viewer can do next about a friendship, wherever that person is shown. */
export function FriendshipButtons({
  person,
  state: saved,
}: {
  person: Person;
  state: FriendshipState;
}): ReactElement | null {
  const shown = useFriendship(person.id, saved);
  const set = (state: FriendshipEdit['state']): Promise<void> => editFriendship({ person, state });
  const name = person.displayName;

  switch (shown) {
    case 'self':
      return null;
    case 'none':
      return (
        <Button
          compact
          kind="tinted"
          title={t('profile.friendship.add')}
          label={t('profile.friendship.addNamed', { name })}
          onPress={() => set('requested')}
        />
      );
    case 'requested':
      return (
        <Button
          compact
          kind="secondary"
          title={t('profile.friendship.pending')}
          label={t('profile.friendship.withdrawNamed', { name })}
          onPress={() => set('none')}
        />
      );
    case 'incoming':
      return (
        <>
          <Button
            compact
            title={t('profile.friendship.accept')}
            label={t('profile.friendship.acceptNamed', { name })}
            onPress={() => set('friends')}
          />
          <IconButton
            kind="plain"
            icon="close"
            color={colors.textMuted}
            label={t('profile.friendship.declineNamed', { name })}
            onPress={() => set('none')}
          />
        </>
      );
    case 'friends':
      return (
        <Button
          compact
          kind="tinted"
          accent={colors.green}
          icon="checkmark"
          title={t('profile.friendship.friends')}
          label={t('profile.friendship.friendsNamed', { name })}
          onPress={async () => (await confirmUnfriend(person)) && set('none')}
        />
      );
  }
}
