import type { ReactElement, ReactNode } from 'react';

/** expo-camera mirrors any camera that does not say which way it faces, and has no prop for that. */
export function Unmirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <div data-unmirrored style={{ display: 'contents' }}>
      <style>{'[data-unmirrored] video { transform: none !important }'}</style>
      {children}
    </div>
  );
}
