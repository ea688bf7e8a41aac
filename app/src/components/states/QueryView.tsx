import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Stack } from '../base/Stack';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Skeletons in the shape of the content; three cards unless given. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old. Without any it shows why: loading, offline or failed. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="muted"
        title="You are offline"
        message="This will load as soon as your phone is connected again."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={query.error.message}
        retrying={query.fetchStatus === 'fetching'}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {skeleton ?? [120, 88, 88].map((height, place) => <Skeleton key={place} height={height} />)}
    </Stack>
  );
}
