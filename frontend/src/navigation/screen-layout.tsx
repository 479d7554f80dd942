import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Screen } from '../components/ui/Screen';
import { SkeletonList } from '../components/ui/Skeleton';

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense
        fallback={
          <Screen>
            <SkeletonList />
          </Screen>
        }
      >
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
