import {type FC, type ReactNode, type Ref, useCallback} from 'react';
import {FlatList, View} from 'react-native';
import {COLUMN} from '@/components/blocks/Page/Page';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import type {EntryPages} from '@/hooks/useEntryPages';
import type {SharedSummary} from '@/openapi-client/types.gen';
import {ListTail} from './components/ListTail';
import {SharedEntryCard} from './components/SharedEntryCard';

type SharedEntryListProps = {
  ref?: Ref<FlatList<SharedSummary>>;
  pages: EntryPages;
  onRefresh: () => void;
  /** Says whose entries these are. Without it, each card names its author. */
  header?: ReactNode;
  whenEmpty: ReactNode;
  bottomInset?: number;
};

/** Public entries that load as the list scrolls. On a phone, a pull refreshes them. */
export const SharedEntryList: FC<SharedEntryListProps> = ({ref, pages, onRefresh, header, whenEmpty, bottomInset = 0}) => {
  const showsAuthor = !header;
  const renderCard = useCallback(({item}: {item: SharedSummary}) => <SharedEntryCard entry={item} showsAuthor={showsAuthor} />, [showsAuthor]);
  const failure = pages.hasRefreshFailed && <RetryNotice title="Couldn't refresh" error={pages.error} onRetry={onRefresh} />;
  return (
    <FlatList
      ref={ref}
      testID="shared-entries"
      data={pages.entries}
      renderItem={renderCard}
      initialNumToRender={3}
      windowSize={7}
      // In screens. Without it, the next page waits until the last 2 px.
      onEndReachedThreshold={2}
      onEndReached={() => pages.tail === 'more' && pages.loadMore()}
      refreshing={pages.isRefreshing}
      onRefresh={onRefresh}
      contentContainerClassName={COLUMN}
      ListHeaderComponent={header || failure ? <>{header}{failure}</> : null}
      ListFooterComponent={<View style={{paddingBottom: bottomInset}}><ListTail pages={pages}>{whenEmpty}</ListTail></View>}
    />
  );
};
