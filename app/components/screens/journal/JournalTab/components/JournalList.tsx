import {entriesOnDays} from '@journal/core/calendar/entriesOnDays';
import type {HistoryEntry} from '@journal/core/history/historyView';
import {useNavigation} from '@react-navigation/native';
import {type FC, useMemo, useRef, useState} from 'react';
import {FlatList, type ListRenderItem, type ScrollViewProps, useWindowDimensions, View} from 'react-native';
import {EntryCard} from '@/components/blocks/EntryCard/EntryCard';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {Notice} from '@/components/blocks/Notice/Notice';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {COLUMN} from '@/components/blocks/Page/Page';
import {MonthCalendar} from '@/components/screens/journal/MonthCalendar/MonthCalendar';
import {Tour} from '@/components/screens/journal/Tour/Tour';
import type {TourState} from '@/components/screens/journal/Tour/useTour';
import {useHistory} from '@/hooks/useHistory';

const renderCard: ListRenderItem<HistoryEntry> = ({item}) => <EntryCard entry={item} />;

export const JournalList: FC<Pick<ScrollViewProps, 'onScroll'> & {tour: TourState}> = ({tour, onScroll}) => {
  const navigation = useNavigation();
  const {entries} = useHistory();
  const list = useRef<FlatList<HistoryEntry>>(null);
  const {height} = useWindowDimensions();
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const shown = useMemo(() => chosenDay ? entriesOnDays(entries, chosenDay) : entries, [entries, chosenDay]);

  const emptyNotice = entries.length
    ? <Notice icon="calendar-blank-outline" title="Nothing on this day" message="Choose a day with a dot, or show all days." />
    : <Notice icon="shoe-print" title="Log your first activity" message="Tap + to record or log one." />;
  return (
    <FlatList
      ref={list}
      data={shown}
      renderItem={renderCard}
      initialNumToRender={3}
      windowSize={7}
      onScroll={onScroll}
      scrollEventThrottle={50}
      contentContainerClassName={`${COLUMN} pb-90`}
      ListHeaderComponent={(
        <View className="-mb-s gap-xs">
          <Tour tour={tour} onPoint={(offset) => list.current?.scrollToOffset({offset, animated: true})} />
          <View>
            <MonthCalendar chosenDay={chosenDay} onChooseDay={setChosenDay} />
            {tour.stop === 'calendar' && <View pointerEvents="none" className="absolute inset-0 rounded-card border-2 border-accent" />}
          </View>
          <View className="flex-row flex-wrap justify-around">
            <TextButton icon="chart-line" label="Progress" onPress={() => navigation.navigate('Progress')} />
            <TextButton icon="map-marker-path" label="Saved routes" onPress={() => navigation.navigate('SavedRoutes')} />
          </View>
        </View>
      )}
      // Room for the tour to scroll its pointer to the top of an empty journal.
      ListFooterComponentStyle={tour.stop && tour.stop !== 'welcome' ? {minHeight: height} : undefined}
      ListFooterComponent={<HistoryGap>{shown.length === 0 && emptyNotice}</HistoryGap>}
    />
  );
};
