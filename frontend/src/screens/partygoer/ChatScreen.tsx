import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ChatScreen(): ReactElement {
  return <Screen />;
}
