import {findExercises, type NamedExercise} from '@journal/core/gym/findExercises';
import {gymSetSchema, MUSCLE_GROUPS} from '@journal/core/gym/gymSchemas';
import type {FC} from 'react';
import {FlatList, View} from 'react-native';
import {ChoiceChips} from '@/components/blocks/ChoiceChips/ChoiceChips';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextBox} from '@/components/blocks/TextBox/TextBox';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useDraft} from '@/hooks/useDraft';

type ExercisePickerProps = {known: NamedExercise[]; onPick: (exercise: NamedExercise) => void; onClose: () => void};

const MUSCLE_OPTIONS = MUSCLE_GROUPS.map((value) => ({value, label: value}));
const newExerciseSchema = gymSetSchema.pick({exercise: true, muscleGroup: true});

export const ExercisePicker: FC<ExercisePickerProps> = ({known, onPick, onClose}) => {
  const {values, change} = useDraft<{exercise: string; muscleGroup: NamedExercise['muscleGroup']}>({exercise: '', muscleGroup: 'Other'});
  const {matches, named} = findExercises(known, values.exercise);
  const isNew = !named && values.exercise.trim() !== '';
  const submit = useAction(() => {
    const {exercise, muscleGroup} = newExerciseSchema.parse(values);
    onPick(named ?? {name: exercise, muscleGroup});
  });

  const newExercise = (
    <View className="gap-xs">
      <FieldRow label="Muscle group of the new exercise" isStacked>
        <ChoiceChips label="Muscle group" options={MUSCLE_OPTIONS} value={values.muscleGroup} onChange={(muscleGroup) => change({muscleGroup})} />
      </FieldRow>
      <FilledButton label={`Add “${values.exercise.trim()}”`} onPress={submit.run} />
    </View>
  );
  return (
    <Sheet title="Choose an exercise" holdsList onClose={onClose}>
      <View className="gap-xs px-m pb-xs">
        <TextBox
          label="Exercise name"
          placeholder="Search, or name a new one"
          autoCorrect={false}
          returnKeyType="done"
          value={values.exercise}
          onChangeText={(exercise) => change({exercise})}
          onSubmitEditing={() => submit.run()}
        />
        <ErrorText message={submit.fieldErrors.exercise} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({name}) => name}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-m pb-m"
        renderItem={({item}) => <MenuRow label={item.name} value={item.muscleGroup} onPress={() => onPick(item)} />}
        ItemSeparatorComponent={() => <View className="border-t border-line" />}
        ListEmptyComponent={isNew ? null : <Typography className="py-s text-muted">Name your first exercise. It will be here next time.</Typography>}
        ListFooterComponent={isNew ? newExercise : null}
      />
    </Sheet>
  );
};
