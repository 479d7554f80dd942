import type { RadarFriend } from '@nightlife/contract/schemas/radar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editFriendship } from '../../queries/radar-edits';
import { formatAge } from '../../services/format';
import { colors } from '../../theme/colors';
import { confirmUnfriend } from '../people/FriendshipButtons';
import { PersonRow } from '../people/PersonRow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SwipeToRemove } from './SwipeToRemove';

export function FriendRow({ friend, now }: { friend: RadarFriend; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, outAt, goingTo } = friend;

  const remove = async (): Promise<void> => {
    if (await confirmUnfriend(person)) await editFriendship({ person, state: 'none' });
  };

  return (
    <SwipeToRemove onRemove={remove}>
      {(unlessSwiping) => (
        <PersonRow
          person={person}
          accent={outAt ? colors.green : undefined}
          subtitle={outAt || goingTo ? '' : undefined}
          onPress={unlessSwiping(() => navigation.navigate('Profile', { userId: person.id }))}
          actions={
            <>
              {outAt ? (
                <IconButton
                  icon="location"
                  color={colors.green}
                  label={t('radar.open', { name: outAt.venue.name })}
                  onPress={unlessSwiping(() =>
                    navigation.navigate('Venue', { venueId: outAt.venue.id }),
                  )}
                />
              ) : (
                goingTo && (
                  <IconButton
                    icon="calendar"
                    color={colors.purple}
                    label={t('radar.open', { name: goingTo.title })}
                    onPress={unlessSwiping(() =>
                      navigation.navigate('Party', { partyId: goingTo.partyId }),
                    )}
                  />
                )
              )}
              <IconButton
                kind="plain"
                icon="close"
                color={colors.textMuted}
                label={t('radar.removeNamed', { name: person.displayName })}
                onPress={unlessSwiping(remove)}
              />
            </>
          }
        >
          {outAt && (
            <Text variant="meta" color={colors.green} numberOfLines={2}>
              {t('radar.outAt', { venue: outAt.venue.name, age: formatAge(outAt.taggedAt, now) })}
            </Text>
          )}
          {goingTo && (
            <Text variant="meta" color={outAt ? colors.textMuted : colors.purple} numberOfLines={2}>
              {t('radar.goingTo', { title: goingTo.title, venue: goingTo.venueName })}
            </Text>
          )}
        </PersonRow>
      )}
    </SwipeToRemove>
  );
}
