import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function PartyScreen(): ReactElement {
  return <Screen />;
}
