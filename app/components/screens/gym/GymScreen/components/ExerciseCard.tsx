import {formatSet} from '@journal/core/gym/formatWeight';
import type {ExerciseGroup} from '@journal/core/gym/groupByExercise';
import type {GymSet} from '@journal/core/gym/gymSchemas';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {ExerciseTotal} from '@/components/blocks/ExerciseTotal/ExerciseTotal';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {type Load, SetForm} from './SetForm';

type StoredSet = GymSet & {id: string};
type ExerciseCardProps = {group: ExerciseGroup<StoredSet>; isCurrent: boolean; onChoose: () => void};

export const ExerciseCard: FC<ExerciseCardProps> = ({group: {name, muscleGroup, sets}, isCurrent, onChoose}) => {
  const {recorder} = useAppServices();
  const [corrected, setCorrected] = useState<StoredSet | null>(null);
  const last = sets[sets.length - 1];

  const add = ({weightKg, reps}: Load): Promise<unknown> => recorder.addSet({exercise: name, muscleGroup, weightKg, reps});
  const repeat = useAction(add);
  const remove = useAction(async (id: string) => {
    await recorder.removeSet(id);
    setCorrected(null);
  });

  return (
    <Card role="group" aria-label={name}>
      <ExerciseTotal name={name} sets={sets} />
      {/* Above the rows, so that the button stays under the thumb as sets are added. */}
      {isCurrent ? <SetForm initial={last} action="Add set" onSubmit={add} /> : (
        <View className="flex-row flex-wrap gap-x-l">
          {last && <TextButton icon="repeat" label="Repeat last set" spokenLabel={`Repeat last set of ${name}`} onPress={() => repeat.run(last)} />}
          <TextButton icon="plus" label="New set" spokenLabel={`New set of ${name}`} onPress={onChoose} />
        </View>
      )}
      <ErrorText message={repeat.failure} />
      {sets.length > 0 && (
        <RowGroup isBare>
          {sets.map((set, index) => <MenuRow key={set.id} label={`Set ${index + 1}`} value={formatSet(set)} onPress={() => setCorrected(set)} />)}
        </RowGroup>
      )}
      {corrected && (
        <Sheet title={`Correct ${name}`} onClose={() => setCorrected(null)}>
          <SetForm
            initial={corrected}
            action="Save set"
            onSubmit={(load) => recorder.correctSet(corrected.id, {exercise: name, muscleGroup, ...load}).then(() => setCorrected(null))}
          />
          <ErrorText message={remove.failure} />
          <TextButton label="Remove set" onPress={() => remove.run(corrected.id)} />
        </Sheet>
      )}
    </Card>
  );
};
