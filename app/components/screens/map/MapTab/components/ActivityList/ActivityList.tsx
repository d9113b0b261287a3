import type {Route} from '@journal/core/lines/route';
import {type FC, useMemo, useRef} from 'react';
import {FlatList} from 'react-native';
import type {ListRow} from '../../utils/layOutRows';
import {ActivityRow} from '../ActivityRow/ActivityRow';

type ActivityListProps = {rows: readonly ListRow[]; initialOffsetPx: number; onOpen: (route: Pick<Route, 'id' | 'type'>, offsetPx: number) => void};

export const ActivityList: FC<ActivityListProps> = ({rows, initialOffsetPx, onOpen}) => {
  const headings = useMemo(() => rows.filter(({content}) => 'count' in content).map(({index}) => index), [rows]);
  const list = useRef<FlatList<ListRow>>(null);
  const offsetPx = useRef(initialOffsetPx);
  const isPlaced = useRef(false);

  // `initialScrollIndex` draws the right rows first, but can only scroll to the top of one.
  const restoreOffset = (): void => {
    if (!isPlaced.current) list.current?.scrollToOffset({offset: initialOffsetPx, animated: false});
    isPlaced.current = true;
  };

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={({content}) => content.id}
      getItemLayout={(_, index) => rows[index]!}
      stickyHeaderIndices={headings}
      // Android cannot clip a list that has sticky headings.
      removeClippedSubviews={false}
      initialNumToRender={14}
      windowSize={7}
      initialScrollIndex={rows.findLastIndex(({offset}) => offset <= initialOffsetPx)}
      onContentSizeChange={restoreOffset}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        offsetPx.current = Math.max(0, nativeEvent.contentOffset.y);
      }}
      renderItem={({item}) => <ActivityRow row={item} onOpen={(route) => onOpen(route, offsetPx.current)} />}
    />
  );
};
