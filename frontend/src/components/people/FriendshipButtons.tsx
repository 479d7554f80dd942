import type { FriendshipState } from '@nightlife/contract/enums';
import type { Person } from '@nightlife/contract/schemas/person';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useSetFriendship } from '../../queries/people';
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
  state,
}: {
  person: Person;
  state: FriendshipState;
}): ReactElement | null {
  const { mutate, isPending } = useSetFriendship(person.id);
  const name = person.displayName;
  const button = { compact: true, loading: isPending };

  switch (state) {
    case 'self':
      return null;
    case 'none':
      return (
        <Button
          {...button}
          kind="tinted"
          title={t('profile.friendship.add')}
          label={t('profile.friendship.addNamed', { name })}
          onPress={() => mutate(true)}
        />
      );
    case 'requested':
      return (
        <Button
          {...button}
          kind="secondary"
          title={t('profile.friendship.pending')}
          label={t('profile.friendship.withdrawNamed', { name })}
          onPress={() => mutate(false)}
        />
      );
    case 'incoming':
      return (
        <>
          <Button
            {...button}
            title={t('profile.friendship.accept')}
            label={t('profile.friendship.acceptNamed', { name })}
            onPress={() => mutate(true)}
          />
          <IconButton
            kind="plain"
            icon="close"
            color={colors.textMuted}
            disabled={isPending}
            label={t('profile.friendship.declineNamed', { name })}
            onPress={() => mutate(false)}
          />
        </>
      );
    case 'friends':
      return (
        <Button
          {...button}
          kind="tinted"
          accent={colors.green}
          icon="checkmark"
          title={t('profile.friendship.friends')}
          label={t('profile.friendship.friendsNamed', { name })}
          onPress={async () => (await confirmUnfriend(person)) && mutate(false)}
        />
      );
  }
}
