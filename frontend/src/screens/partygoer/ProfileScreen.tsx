import { seesWholeProfile } from '@nightlife/contract/rules/people';
import type { Profile } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirectChat } from '../../components/chat/use-direct-chat';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { FriendshipButtons } from '../../components/people/FriendshipButtons';
import { OwnProfileButtons } from '../../components/people/OwnProfileButtons';
import { PersonMenuButton } from '../../components/people/PersonMenuButton';
import { PostGrid } from '../../components/people/PostGrid';
import { ProfileCard } from '../../components/people/ProfileCard';
import { ProfileState } from '../../components/people/ProfileState';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { usePost } from '../../queries/posts';
import { useProfile } from '../../queries/profiles';
import type { ScreenProps } from '../../routes';
import { hasStatus } from '../../services/api/api-error';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';

function ProfileGrid({
  profile,
  origin,
}: {
  profile: Profile;
  origin?: Post | null;
}): ReactElement {
  const { t } = useTranslation();
  const openChat = useDirectChat();
  const isOwn = profile.friendship === 'self';
  const seesAll = seesWholeProfile(profile);
  return (
    <PostGrid
      person={profile}
      origin={origin}
      empty={
        <Text color={colors.textSoft} center>
          {t(seesAll ? 'profile.empty.friend' : 'profile.empty.stranger')}
        </Text>
      }
    >
      <ProfileCard profile={profile} actions={isOwn && <OwnProfileButtons />} />
      {!isOwn && (
        <View style={styles.row}>
          <FriendshipButtons person={profile} state={profile.friendship} />
          {profile.friendship === 'friends' && (
            <Button
              compact
              kind="secondary"
              icon="chatbubble-outline"
              title={t('profile.message')}
              loading={openChat.isPending}
              onPress={() => openChat.mutate({ userId: profile.id })}
            />
          )}
        </View>
      )}
      {!seesAll && (
        <View style={styles.row}>
          <Icon name="lock-closed-outline" size={16} color={colors.textMuted} />
          <Text variant="meta" color={colors.textMuted} style={styles.note}>
            {t('profile.forFriends')}
          </Text>
        </View>
      )}
    </PostGrid>
  );
}

function GridFromPost({ profile, postId }: { profile: Profile; postId: string }): ReactElement {
  return <ProfileGrid profile={profile} origin={usePost(postId).data} />;
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { userId, postId } = route.params;
  const query = useProfile(userId, useIsFocused());
  // Someone who is hidden has no profile to show, and can still be blocked and reported.
  const isGone = query.data === null || hasStatus(query.error, 404);
  const person = isGone ? { id: userId, displayName: t('profile.thisPerson') } : query.data;

  return (
    <Screen
      header={
        <Header
          title={t('profile.title')}
          actions={
            person &&
            query.data?.friendship !== 'self' && (
              <PersonMenuButton person={person} onBlocked={navigation.goBack} />
            )
          }
        />
      }
    >
      <OfflineBanner />
      <ProfileState query={query}>
        {(profile) =>
          postId ? (
            <GridFromPost profile={profile} postId={postId} />
          ) : (
            <ProfileGrid profile={profile} />
          )
        }
      </ProfileState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  note: { flex: 1 },
});
