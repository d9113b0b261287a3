import type {FC, PropsWithChildren} from 'react';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import type {EntryPages} from '@/hooks/useEntryPages';

/** The children are for a list that turns out to be empty. */
export const ListTail: FC<PropsWithChildren<{pages: EntryPages}>> = ({pages: {entries, tail, error, loadMore}, children}) => {
  switch (tail) {
    case 'loading': return <Spinner label="Loading entries" />;
    case 'failed': return <RetryNotice title={entries.length ? "Couldn't load more" : "Couldn't load entries"} error={error} onRetry={loadMore} />;
    case 'more': return <TextButton label="Show more" onPress={loadMore} />;
    case 'complete': return entries.length === 0 && children;
  }
};
