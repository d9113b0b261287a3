import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {type FC, useLayoutEffect, useRef} from 'react';
import type {FlatList} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Notice} from '@/components/blocks/Notice/Notice';
import {PeopleList} from '@/components/blocks/PeopleList/PeopleList';
import {SharedEntryList} from '@/components/blocks/SharedEntryList/SharedEntryList';
import {useEntryPages} from '@/hooks/useEntryPages';
import {reloadReactions} from '@/hooks/useOwnReaction';
import type {TabParams} from '@/types/navigation';
import {FeedActions} from './components/FeedActions';

export const FeedTab: FC<BottomTabScreenProps<TabParams, 'Feed'>> = ({navigation}) => {
  const queryClient = useQueryClient();
  const pages = useEntryPages();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);

  const refresh = useLatestCallback(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
    void reloadReactions(queryClient, pages.refresh);
  });
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <FeedActions isRefreshing={pages.isRefreshing} onRefresh={refresh} />});
  }, [navigation, pages.isRefreshing, refresh]);

  return (
    <SharedEntryList
      ref={list}
      pages={pages}
      onRefresh={refresh}
      whenEmpty={(
        <>
          <Notice icon="account-multiple-outline" title="Your feed is empty" message="Follow people to see their entries." />
          <PeopleList />
        </>
      )}
    />
  );
};
