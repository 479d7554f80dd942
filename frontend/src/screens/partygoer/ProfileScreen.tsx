import type { Profile } from '@nightlife/contract/schemas/person';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectChat } from '../../components/chat/use-direct-chat';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { EditProfileButton } from '../../components/people/EditProfileButton';
import { FriendshipButtons } from '../../components/people/FriendshipButtons';
import { PostGrid } from '../../components/people/PostGrid';
import { ProfileCard } from '../../components/people/ProfileCard';
import { ReportSheet } from '../../components/report/ReportSheet';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useProfile, useSetBlocked } from '../../queries/people';
import type { ScreenProps } from '../../routes';
import { confirm, showMenu, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const profile = useProfile(userId, useIsFocused());
  const setBlocked = useSetBlocked(userId);
  const openChat = useDirectChat();
  const [reporting, setReporting] = useState(false);
  const other = !profile.isError && profile.data?.friendship !== 'self' ? profile.data : undefined;

  const block = async ({ displayName: name }: Profile): Promise<void> => {
    const agreed = await confirm({
      title: t('profile.block.title', { name }),
      message: t('profile.block.message'),
      confirmLabel: t('profile.block.action'),
      destructive: true,
    });
    if (!agreed) return;
    setBlocked.mutate(true, {
      onSuccess() {
        showToast({ message: t('profile.block.done', { name }) });
        navigation.goBack();
      },
    });
  };

  const openMenu = (person: Profile): void =>
    showMenu({
      title: person.displayName,
      actions: [
        { label: t('profile.report'), icon: 'flag-outline', onPress: () => setReporting(true) },
        {
          label: t('profile.block.action'),
          icon: 'ban-outline',
          destructive: true,
          onPress: () => block(person),
        },
      ],
    });

  const actionsFor = (person: Profile): ReactElement => (
    <>
      <FriendshipButtons person={person} state={person.friendship} />
      {person.friendship === 'friends' && (
        <Button
          compact
          kind="secondary"
          icon="chatbubble-outline"
          title={t('profile.message')}
          loading={openChat.isPending}
          onPress={() => openChat.mutate({ userId })}
        />
      )}
      {person.friendship === 'self' && <EditProfileButton />}
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('profile.title')}
          actions={
            other && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common.more')}
                onPress={() => openMenu(other)}
              />
            )
          }
        />
      }
    >
      <OfflineBanner />
      <QueryState query={profile} skeleton={<SkeletonList rows={2} height={270} />}>
        {(person) => (
          <PostGrid
            userId={userId}
            empty={
              <Text color={colors.textSoft} center>
                {t(
                  ['friends', 'self'].includes(person.friendship)
                    ? 'profile.empty.friend'
                    : 'profile.empty.stranger',
                )}
              </Text>
            }
          >
            <ProfileCard profile={person} actions={actionsFor(person)} />
          </PostGrid>
        )}
      </QueryState>
      <ReportSheet
        target={reporting ? { kind: 'user', id: userId } : null}
        onClose={() => setReporting(false)}
        onReported={navigation.goBack}
      />
    </Screen>
  );
}
