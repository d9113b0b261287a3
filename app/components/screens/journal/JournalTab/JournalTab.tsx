import {useAtomValue} from 'jotai';
import type {FC} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {AddButton} from '@/components/blocks/AddButton/AddButton';
import {journalReturnsAtom} from '@/hooks/useReturnToJournal';
import {JournalList} from './components/JournalList';
import {useFadeWhileScrolling} from './utils/useFadeWhileScrolling';

export const JournalTab: FC = () => {
  const fade = useFadeWhileScrolling();
  return (
    <View className="flex-1 bg-page">
      <JournalList key={useAtomValue(journalReturnsAtom)} onScroll={fade.onScroll} />
      <View pointerEvents="box-none" className="absolute bottom-0 w-full max-w-column items-end self-center p-m">
        <Animated.View style={fade.style}><AddButton /></Animated.View>
      </View>
    </View>
  );
};
