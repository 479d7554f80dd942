import type { Profile } from '@nightlife/contract/schemas/person';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonMenuButton } from '../../components/people/PersonMenuButton';
import { PersonPortrait } from '../../components/people/PersonPortrait';
import { ProfileState } from '../../components/people/ProfileState';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../queries/profiles';
import { editFriendship } from '../../queries/radar-edits';
import type { ScreenProps } from '../../routes';
import { colors } from '../../theme/colors';

/**
 * Where a person's link leads. The request takes a tap, because friends see where you are, and
 * anyone can put their link in front of you.
 */
export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const query = useProfile(route.params.userId, useIsFocused());
  const other = query.data?.friendship === 'self' ? null : query.data;

  const proceed = async (person: Profile): Promise<void> => {
    if (person.friendship === 'none') await editFriendship({ person, state: 'requested' });
    if (person.friendship === 'incoming') await editFriendship({ person, state: 'friends' });
    navigation.replace(person.friendship === 'self' ? 'MyLink' : 'Radar');
  };

  return (
    <Screen
      scroll
      header={
        <Header
          title={t('profile.invite.title')}
          actions={other && <PersonMenuButton person={other} onBlocked={navigation.goBack} />}
        />
      }
    >
      <ProfileState query={query}>
        {(person) => (
          <>
            <PersonPortrait person={person}>
              <Text color={colors.textSoft} center>
                {t(`profile.invite.${person.friendship}.message`)}
              </Text>
            </PersonPortrait>
            <Button
              title={t(`profile.invite.${person.friendship}.action`)}
              onPress={() => proceed(person)}
            />
          </>
        )}
      </ProfileState>
    </Screen>
  );
}
