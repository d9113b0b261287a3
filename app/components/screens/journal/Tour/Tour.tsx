import type {FC} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Pointer} from './components/Pointer';
import {WelcomeCard} from './components/WelcomeCard';
import type {TourState} from './useTour';

type TourProps = {
  tour: TourState;
  /** Where the mascot's pointer begins, to be scrolled to. */
  onPoint: (offsetPx: number) => void;
};

/** It lies above the calendar and blocks nothing, so a member can try an action and come back to it. */
export const Tour: FC<TourProps> = ({tour: {stop, goTo, end, failure}, onPoint}) => {
  if (!stop) return null;
  const skip = <TextButton label="Skip the tour" onPress={end} />;
  return (
    <View className="gap-m pb-s">
      <WelcomeCard>
        {stop === 'welcome' && (
          <View className="-mb-s gap-xs">
            <FilledButton label="Show me around" onPress={() => goTo('calendar')} />
            {skip}
          </View>
        )}
      </WelcomeCard>
      {stop !== 'welcome' && (
        <Pointer at={stop} onLayout={({nativeEvent}) => onPoint(nativeEvent.layout.y)}>
          {stop === 'calendar' && skip}
          <TextButton label={stop === 'calendar' ? 'Next' : 'Done'} onPress={stop === 'calendar' ? () => goTo('counts') : end} className="ml-auto" />
        </Pointer>
      )}
      <ErrorText message={failure} />
    </View>
  );
};
