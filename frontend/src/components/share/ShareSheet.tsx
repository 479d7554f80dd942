import type { Person } from '@nightlife/contract/schemas/person';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendCardToFriend } from '../../queries/message-outbox';
import { isOffline } from '../../store/slices/connection';
import { showError, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FriendChoices } from './FriendChoices';
import { copyLink, shareLink, usePublicLink } from './links';

const PATHS = { post: '/posts/', venue: '/venues/', party: '/parties/' } as const;

export interface Subject {
  kind: keyof typeof PATHS;
  id: string;
  title: string;
}

interface ShareSheetProps {
  subject: Subject;
  onClose: () => void;
}

/** Sends a post, venue or party to friends as a card, or hands its link to another app. */
export function ShareSheet({ subject, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { kind, id, title } = subject;
  const link = usePublicLink(PATHS[kind] + id);
  const [ticked, setTicked] = useState<Person[]>([]);
  const count = ticked.length;

  const tick = (friend: Person, isTicked: boolean): void =>
    setTicked((friends) => [
      ...friends.filter((other) => other.id !== friend.id),
      ...(isTicked ? [friend] : []),
    ]);

  const sending = useMutation({
    async mutationFn(friends: Person[]) {
      for (const friend of friends) {
        await sendCardToFriend(friend, subject);
        // If a later card cannot be stored, sending again must not repeat this one.
        tick(friend, false);
      }
    },
    onSuccess(_, { length }) {
      onClose();
      const message = isOffline() ? t('share.queued') : t('share.sent', { count: length });
      showToast({ message, tone: 'success' });
    },
    onError: showError,
  });

  const footer = (
    <>
      <Button
        icon="paper-plane"
        title={count > 0 ? t('share.send', { count }) : t('share.chooseFriends')}
        disabled={count === 0}
        loading={sending.isPending}
        onPress={() => sending.mutate(ticked)}
      />
      <View style={styles.others}>
        <Button
          compact
          kind="secondary"
          icon="share-outline"
          title={t('share.elsewhere')}
          onPress={() => shareLink(link, title)}
          style={styles.other}
        />
        <Button
          compact
          kind="secondary"
          icon="link-outline"
          title={t('share.copyLink')}
          onPress={() => copyLink(link)}
          style={styles.other}
        />
      </View>
    </>
  );
  return (
    <Sheet visible title={t('share.title')} onClose={onClose} footer={footer}>
      <Text variant="strong" color={colors.textSoft} numberOfLines={1}>
        {title}
      </Text>
      <FriendChoices tickedIds={ticked.map((friend) => friend.id)} onTick={tick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  other: { flexGrow: 1 },
});
