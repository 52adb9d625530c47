import { useTranslation } from 'react-i18next';

import { checkConnectivity, useIsOnline } from '../api/connectivity';
import { EmptyState, ErrorState, UnavailableState } from './EmptyState';
import { DetailSkeleton } from './Skeleton';

/** Renders the state of a `query` that has no data: offline, not found, failed or loading. */
export function QueryFallback({ query, skeleton = <DetailSkeleton /> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.error?.status === 404) {
    return (
      <UnavailableState
        icon="help"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={{ label: t('common.retry'), onPress: checkConnectivity }}
      />
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} loading={query.isFetching} />;
  }
  return skeleton;
}

/** Renders `children(data)` when `query` has data, cached data included, and its other states otherwise. */
export function QueryContent({ query, skeleton, children }) {
  const hasContent = query.data !== undefined && query.error?.status !== 404;
  return hasContent ? children(query.data) : <QueryFallback query={query} skeleton={skeleton} />;
}
