import type {SummaryOf} from '@journal/core/entries/entrySchemas';
import {formatCount} from '@journal/core/format/formatCount';
import {formatDuration} from '@journal/core/format/formatDuration';
import {formatSet} from '@journal/core/gym/formatWeight';
import {groupByExercise, totalRepsOf} from '@journal/core/gym/groupByExercise';
import type {FC} from 'react';
import {View} from 'react-native';
import {ExerciseTotal} from '@/components/blocks/ExerciseTotal/ExerciseTotal';
import {Expander} from './Expander';
import {Fact} from './Fact';

export const GymDetails: FC<{entry: SummaryOf<'gym'>; isOpen: boolean}> = ({entry: {sets, durationSec}, isOpen}) => {
  const groups = groupByExercise(sets);
  const counts = [formatCount(groups.length, 'exercise'), formatCount(sets.length, 'set'), formatCount(totalRepsOf(sets), 'rep')];
  return (
    <Expander summary={sets.length ? counts.join(' · ') : 'No sets'} isOpen={isOpen}>
      <Fact label="Duration">{formatDuration(durationSec)}</Fact>
      {groups.map((group) => (
        <View key={group.key} className="gap-xs border-t border-line pt-s">
          <ExerciseTotal name={group.name} sets={group.sets} />
          {group.sets.map((set, index) => <Fact key={index} label={`Set ${index + 1}`}>{formatSet(set)}</Fact>)}
        </View>
      ))}
    </Expander>
  );
};
