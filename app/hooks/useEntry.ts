import type {FullEntry} from '@journal/core/entries/entrySchemas';
import type {HistoryEntry} from '@journal/core/history/historyView';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useAppServices} from './useAppServices';
import {useHistory} from './useHistory';

type EntryState = {
  /** There at once, unless the entry is deleted or the history is still loading. */
  summary: HistoryEntry | undefined;
  /** The summary with its points and tags, which may have to be fetched. */
  entry: FullEntry | undefined;
  error: Error | null;
  retry: () => void;
};

/** One of the member's own entries. */
export function useEntry(id: string): EntryState {
  const {history} = useAppServices();
  const {entries} = useHistory();
  const summary = useMemo(() => entries.find((each) => each.id === id), [entries, id]);
  const {data: track, error, refetch} = useQuery({
    queryKey: ['track', id],
    queryFn: () => history.trackOf(id),
    enabled: summary !== undefined && 'line' in summary,
    staleTime: Infinity,
    // SQLite has it, and a long track is large.
    gcTime: 0,
  });
  const entry = useMemo(() => summary && ('line' in summary ? track && {...summary, ...track} : summary), [summary, track]);
  return {summary, entry, error, retry: () => void refetch()};
}
