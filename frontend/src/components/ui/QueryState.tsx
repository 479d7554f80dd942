import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The server answered that this is missing or not the viewer's to see, so a cached copy must go too. */
function isGone(error: Error | null): boolean {
  return !!error && 'status' in error && (error.status === 403 || error.status === 404);
}

/** Shows a query's data, or why there is none yet and what to do about it. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  if (isGone(error))
    return (
      <EmptyState icon="eye-off-outline" title={t('common.goneTitle')} message={error?.message} />
    );
  if (data !== undefined) return <>{children(data)}</>;
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offline')}
      />
    );
  if (!error) return <>{skeleton}</>;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.failedTitle')}
      message={error.message}
      action={{ title: t('common.retry'), kind: 'secondary', onPress: () => query.refetch() }}
    />
  );
}
