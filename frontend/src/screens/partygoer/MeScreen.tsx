import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { QueuedPosts } from '../../components/feed/QueuedPosts';
import { ModerationRow } from '../../components/moderation/ModerationRow';
import { EditProfileButton } from '../../components/people/EditProfileButton';
import { PostGrid } from '../../components/people/PostGrid';
import { ProfileCard } from '../../components/people/ProfileCard';
import { CountBadge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Panel } from '../../components/ui/Panel';
import { QueryState } from '../../components/ui/QueryState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useMe } from '../../queries/me';
import { useProfile } from '../../queries/people';
import { useRequestCount } from '../../queries/radar-edits';
import { colors } from '../../theme/colors';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe().data;
  return (
    <Screen
      header={
        <Header
          large
          title={t('profile.title')}
          actions={
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <OfflineBanner />
      {me && <OwnProfile userId={me.id} isModerator={me.isModerator} />}
    </Screen>
  );
}

function OwnProfile({
  userId,
  isModerator,
}: {
  userId: string;
  isModerator: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile(userId, useIsFocused());
  const requests = useRequestCount();
  return (
    <PostGrid
      userId={userId}
      empty={
        <>
          <Text color={colors.textSoft} center>
            {t('profile.empty.own')}
          </Text>
          <Button
            compact
            kind="tinted"
            icon="camera-outline"
            title={t('profile.empty.ownAction')}
            onPress={() => navigation.navigate('Camera')}
          />
        </>
      }
    >
      <QueryState query={profile} skeleton={<SkeletonList rows={1} height={270} />}>
        {(data) => <ProfileCard profile={data} actions={<EditProfileButton />} />}
      </QueryState>
      <Panel flush>
        <Row
          icon="radio-outline"
          title={t('radar.title')}
          trailing={requests > 0 ? <CountBadge count={requests} /> : undefined}
          onPress={() => navigation.navigate('Radar')}
        />
        <Row
          icon="ticket-outline"
          title={t('profile.orders')}
          onPress={() => navigation.navigate('Orders')}
        />
        {isModerator && <ModerationRow />}
      </Panel>
      <QueuedPosts />
    </PostGrid>
  );
}
