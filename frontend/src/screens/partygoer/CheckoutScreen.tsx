import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';

export function CheckoutScreen(): ReactElement {
  return <Screen />;
}
