import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, hasStatus, isGone } from '../../services/api/api-error';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none yet and what to do about it. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  // What is gone takes its cached copy along.
  // A link that was cut short is refused as malformed, and trying again cannot help.
  if (isGone(error) || (hasStatus(error, 422) && data === undefined)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.goneTitle')}
        message={errorMessage(error)}
      />
    );
  }
  if (data !== undefined) return <>{children(data)}</>;
  if (!error) return <>{skeleton}</>;

  const offline = hasStatus(error, 0);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.offlineTitle' : 'common.failedTitle')}
      message={offline ? t('common.offline') : errorMessage(error)}
      action={{ title: t('common.retry'), kind: 'secondary', onPress: () => query.refetch() }}
    />
  );
}
