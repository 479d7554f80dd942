import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ChatsScreen(): ReactElement {
  return <Screen />;
}
