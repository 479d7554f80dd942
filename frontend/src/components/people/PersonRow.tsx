import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

interface PersonRowProps {
  person: Person;
  /** In place of the username. */
  subtitle?: string;
  accent?: string;
  actions?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function PersonRow({ person, subtitle, accent, ...row }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel flush accent={accent}>
      <Row
        {...row}
        brief
        title={person.displayName}
        subtitle={subtitle ?? t('profile.handle', { username: person.username })}
        leading={<Avatar user={person} size={44} ring={accent} />}
      />
    </Panel>
  );
}
