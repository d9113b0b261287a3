import type {HistoryEntry} from '@journal/core/history/historyView';
import type {FC} from 'react';
import {FlatList, type ListRenderItem, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {AddButton} from '@/components/blocks/AddButton/AddButton';
import {EntryCard} from '@/components/blocks/EntryCard/EntryCard';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {COLUMN} from '@/components/blocks/Page/Page';
import {useHistory} from '@/hooks/useHistory';
import {useFadeWhileScrolling} from './utils/useFadeWhileScrolling';

const renderCard: ListRenderItem<HistoryEntry> = ({item}) => <EntryCard entry={item} />;

export const JournalTab: FC = () => {
  const {entries} = useHistory();
  const fade = useFadeWhileScrolling();
  return (
    <View className="flex-1 bg-page">
      <FlatList
        data={entries}
        renderItem={renderCard}
        initialNumToRender={3}
        windowSize={7}
        onScroll={fade.onScroll}
        scrollEventThrottle={50}
        contentContainerClassName={`${COLUMN} pb-90`}
        ListFooterComponent={(
          <HistoryGap>
            {entries.length === 0 && <Notice icon="shoe-print" title="Log your first activity" message="Tap + to record or log one." />}
          </HistoryGap>
        )}
      />
      <View pointerEvents="box-none" className="absolute bottom-0 w-full max-w-column items-end self-center p-m">
        <Animated.View style={fade.style}><AddButton /></Animated.View>
      </View>
    </View>
  );
};
