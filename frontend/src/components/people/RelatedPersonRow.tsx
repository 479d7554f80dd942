import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FriendshipButtons } from './FriendshipButtons';
import { PersonMenuButton } from './PersonMenuButton';
import { PersonRow } from './PersonRow';

export function RelatedPersonRow({
  person,
  subtitle,
}: {
  person: RelatedPerson;
  subtitle?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <PersonRow
      person={person}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
      actions={
        <>
          <FriendshipButtons person={person} state={person.friendship} />
          {person.friendship === 'incoming' && <PersonMenuButton kind="plain" person={person} />}
        </>
      }
    />
  );
}
