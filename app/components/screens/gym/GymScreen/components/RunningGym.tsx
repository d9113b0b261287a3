import type {NamedExercise} from '@journal/core/gym/findExercises';
import {groupByExercise} from '@journal/core/gym/groupByExercise';
import {exerciseKey} from '@journal/core/gym/gymSchemas';
import {type FC, useState} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Page} from '@/components/blocks/Page/Page';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useHistory} from '@/hooks/useHistory';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';
import {ExerciseCard} from './ExerciseCard';
import {ExercisePicker} from './ExercisePicker';
import {FinishButton} from './FinishButton';
import {SessionFigures} from './SessionFigures';

export const RunningGym: FC<{session: LiveSession}> = ({session}) => {
  const {exercises} = useHistory();
  const doneLastFirst = session.sets.map(({exercise, muscleGroup}) => ({name: exercise, muscleGroup})).reverse();
  const [current, setCurrent] = useState<NamedExercise | undefined>(doneLastFirst[0]);
  const [isPicking, setIsPicking] = useState(false);

  const groups = groupByExercise(session.sets);
  const currentKey = current && exerciseKey(current.name);
  if (current && !groups.some(({key}) => key === currentKey)) groups.push({...current, key: exerciseKey(current.name), sets: []});
  // Once an exercise is open, its "Add set" is the screen's filled button.
  const AddButton = current ? TextButton : FilledButton;

  const pick = (exercise: NamedExercise): void => {
    setCurrent(exercise);
    setIsPicking(false);
  };
  return (
    <Page>
      <SessionFigures session={session} />
      {groups.map((group) => <ExerciseCard key={group.key} group={group} isCurrent={group.key === currentKey} onChoose={() => pick(group)} />)}
      <AddButton icon="plus" label="Add exercise" onPress={() => setIsPicking(true)} />
      <FinishButton session={session} />
      {isPicking && <ExercisePicker known={[...doneLastFirst, ...exercises]} onPick={pick} onClose={() => setIsPicking(false)} />}
    </Page>
  );
};
