import type { Me } from '@nightlife/contract/schemas/account';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityButton } from '../../components/activity/ActivityButton';
import { OfflineBanner } from '../../components/feed/OfflineBanner';
import { QueuedPosts } from '../../components/feed/QueuedPosts';
import { ModerationRow } from '../../components/moderation/ModerationRow';
import { OwnProfileButtons } from '../../components/people/OwnProfileButtons';
import { PostGrid } from '../../components/people/PostGrid';
import { ProfileCard } from '../../components/people/ProfileCard';
import { ProfileState } from '../../components/people/ProfileState';
import { Shortcuts } from '../../components/people/Shortcuts';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useMe } from '../../queries/me';
import { useProfile } from '../../queries/profiles';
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
            <>
              <ActivityButton kind="quiet" />
              <IconButton
                icon="settings-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <OfflineBanner />
      {me && <OwnProfile me={me} />}
    </Screen>
  );
}

function OwnProfile({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile(me.id, useIsFocused());
  return (
    <PostGrid
      person={{ id: me.id, friendship: 'self' }}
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
      <ProfileState query={profile}>
        {(data) => <ProfileCard profile={data} actions={<OwnProfileButtons />} />}
      </ProfileState>
      {me.isHidden && (
        <Panel accent={colors.orange}>
          <Text color={colors.orange}>{t('profile.underReview')}</Text>
        </Panel>
      )}
      <Shortcuts />
      {me.isModerator && (
        <Panel flush>
          <ModerationRow />
        </Panel>
      )}
      <QueuedPosts />
    </PostGrid>
  );
}
