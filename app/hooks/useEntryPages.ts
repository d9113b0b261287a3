import {type InfiniteData, useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {getFeed, getPublicEntries} from '@/openapi-client/sdk.gen';
import type {SharedSummary} from '@/openapi-client/types.gen';

export type EntryPages = {
  entries: SharedSummary[];
  /** What the end of the list shows. */
  tail: 'loading' | 'failed' | 'more' | 'complete';
  error: unknown;
  isRefreshing: boolean;
  hasRefreshFailed: boolean;
  /** Loads the next page, or tries again the one that failed. */
  loadMore: () => void;
  /** Starts again from the first page, and resolves to whether that worked. */
  refresh: () => Promise<boolean>;
};

export const FEED_KEY = ['feed'];

const firstPageOf = (data?: InfiniteData<unknown>): InfiniteData<unknown> | undefined =>
  data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)};

/** One author's public entries, or else the feed, a page at a time. They change only on a refresh, so nothing moves while being read. */
export function useEntryPages(authorId?: string): EntryPages {
  const queryClient = useQueryClient();
  const queryKey = authorId ? ['publicEntries', authorId] : FEED_KEY;
  const query = useInfiniteQuery({
    queryKey,
    async queryFn({pageParam: cursor, signal}) {
      const call = {query: {cursor}, signal, throwOnError: true} as const;
      return (await (authorId ? getPublicEntries({...call, path: {id: authorId}}) : getFeed(call))).data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    staleTime: Infinity,
    gcTime: 0,
  });
  const {data} = query;

  function tailOf(): EntryPages['tail'] {
    if (query.isPending || query.isFetchingNextPage) return 'loading';
    if (query.isLoadingError || query.isFetchNextPageError) return 'failed';
    return query.hasNextPage ? 'more' : 'complete';
  }

  return {
    entries: useMemo(() => data?.pages.flatMap(({items}) => items) ?? [], [data]),
    tail: tailOf(),
    error: query.error,
    isRefreshing: query.isRefetching,
    hasRefreshFailed: query.isRefetchError && !query.isFetching,
    loadMore: () => void query.fetchNextPage({cancelRefetch: false}),
    async refresh() {
      // A refetch asks for every loaded page again, one after another.
      queryClient.setQueryData(queryKey, firstPageOf);
      return (await query.refetch()).isSuccess;
    },
  };
}
