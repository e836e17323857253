import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/hooks';
import { useRefetchOnScreenFocus, type RefetchableQuery } from '../hooks';
import { IconButton } from './IconButton';
import { FailureView } from './MessageView';
import { Notice } from './Notice';
import { Panel } from './Panel';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query hook's result that the loading and error states need. */
export interface QueryResult<Data> extends RefetchableQuery {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

interface QueryStatusProps {
  query: QueryResult<unknown>;
  skeletonHeights?: readonly number[];
}

/** What stands in for data that has not arrived: a skeleton, or the failure with Retry. */
export function QueryFallback({ query, skeletonHeights }: QueryStatusProps): ReactElement {
  if (!query.error || query.isFetching) return <Skeleton heights={skeletonHeights} />;
  return (
    <Panel>
      <FailureView error={query.error} onRetry={query.refetch} />
    </Panel>
  );
}

/** Reports a failed refresh above data that is still shown. `ScreenFrame` reports being offline. */
export function StaleDataNotice({ query }: QueryStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || query.isFetching || query.currentData === undefined) return null;
  return (
    <Notice
      tone="warning"
      message={t('failure.stale')}
      trailing={<IconButton icon="refresh" label={t('retry')} onPress={query.refetch} />}
    />
  );
}

interface QueryViewProps<Data> extends QueryStatusProps {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactElement {
  useRefetchOnScreenFocus(query);
  if (query.currentData === undefined) {
    return <QueryFallback query={query} skeletonHeights={skeletonHeights} />;
  }
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.currentData)}
    </>
  );
}
