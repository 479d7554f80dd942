import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function BlockedPeopleScreen(): ReactElement {
  return <Screen />;
}
