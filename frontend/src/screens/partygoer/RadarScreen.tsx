import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function RadarScreen(): ReactElement {
  return <Screen />;
}
