import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendSuggestions } from '../../queries/people';
import { colors } from '../../theme/colors';
import { RelatedPersonRow } from '../people/RelatedPersonRow';
import { SectionBreak } from '../ui/SectionBreak';

const SUGGESTIONS = 5;

export function SuggestedPeople({ asked }: { asked: Person[] }): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = useFriendSuggestions()
    .filter(({ person }) => !asked.some(({ id }) => id === person.id))
    .slice(0, SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionBreak kind="rule" label={t('radar.sections.met')} accent={colors.purple} />
      {suggestions.map(({ person, party }) => (
        <RelatedPersonRow
          key={person.id}
          person={{ ...person, friendship: 'none' }}
          subtitle={t('radar.metAt', { party: party.title })}
        />
      ))}
    </>
  );
}
