import type { ReactElement } from 'react';
import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet. Its children exist only while it is visible. */
export function Sheet({ overlay, ...props }: SheetProps): ReactElement {
  return (
    <SheetFrame
      {...props}
      overlay={
        <>
          {overlay}
          <OverlayHost />
        </>
      }
    />
  );
}
