import type { Person } from '@nightlife/contract/schemas/person';
import type { ReactElement, ReactNode } from 'react';
import { handleOf } from '../../services/format';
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
  return (
    <Panel flush accent={accent}>
      <Row
        {...row}
        brief
        title={person.displayName}
        subtitle={subtitle ?? handleOf(person)}
        leading={<Avatar user={person} size={44} ring={accent} />}
      />
    </Panel>
  );
}
