import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref: RefObject<(View & HTMLElement) | null>;
  index: number;
}

/** FlashList reuses rows where they lie in the document, so Tab needs to be told their order. */
export function ListCell({ ref, index, ...props }: ListCellProps): ReactElement {
  useLayoutEffect(() => {
    ref.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    ref.current?.style.setProperty('reading-order', String(index));
  }, [ref, index]);
  return <View ref={ref} {...props} />;
}
