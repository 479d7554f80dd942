import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function ModerationScreen(): ReactElement {
  return <Screen />;
}
