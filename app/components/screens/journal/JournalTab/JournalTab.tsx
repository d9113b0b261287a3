import {useAtomValue} from 'jotai';
import type {FC} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {AddButton} from '@/components/blocks/AddButton/AddButton';
import {useTour} from '@/components/screens/journal/Tour/useTour';
import {journalReturnsAtom} from '@/hooks/useReturnToJournal';
import {JournalHeader} from './components/JournalHeader';
import {JournalList} from './components/JournalList';
import {useFadeWhileScrolling} from './utils/useFadeWhileScrolling';

export const JournalTab: FC = () => {
  const fade = useFadeWhileScrolling();
  const tour = useTour();
  const returns = useAtomValue(journalReturnsAtom);
  return (
    <View className="flex-1 bg-page">
      <JournalHeader pulsesCounts={tour.stop === 'counts'} />
      {/* Before the list, which a keyboard might never get to the end of. */}
      <View pointerEvents="box-none" className="absolute bottom-0 z-10 w-full max-w-column items-end self-center p-m">
        <Animated.View style={fade.style}><AddButton /></Animated.View>
      </View>
      <JournalList key={`${returns} ${tour.stop === null}`} tour={tour} onScroll={fade.onScroll} />
    </View>
  );
};
