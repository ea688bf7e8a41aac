import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** For a list's `onEndReached`. After a failure it waits for the footer's button. */
export function loadMore(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}

/** Ends a paged list with why there is no more yet: loading, offline or failed. */
export function PageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (!query.hasNextPage) return null;
  if (query.isPaused) {
    return <Notice tone="muted" message="Older ones will load when you are back online." />;
  }
  if (!query.isFetchNextPageError || query.isFetching) return <Skeleton height={72} />;
  return (
    <Notice tone="warning" title="Older ones could not be loaded" message={query.error.message}>
      <Button label="Try again" variant="outline" size="small" onPress={query.fetchNextPage} />
    </Notice>
  );
}
