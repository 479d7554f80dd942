import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FriendshipButtons } from './FriendshipButtons';
import { PersonRow } from './PersonRow';

export function RelatedPersonRow({ person }: { person: RelatedPerson }): ReactElement {
  const navigation = useNavigation();
  return (
    <PersonRow
      person={person}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
      actions={<FriendshipButtons person={person} state={person.friendship} />}
    />
  );
}
