import type {GymSet} from '@journal/core/gym/gymSchemas';
import {QUICK_REPS, setFormSchema} from '@journal/core/gym/setFormSchema';
import type {FC} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useDraft} from '@/hooks/useDraft';
import {classNames} from '@/utils/classNames';

export type Load = Pick<GymSet, 'weightKg' | 'reps'>;
type SetFormProps = {initial?: Load; action: string; onSubmit: (load: Load) => Promise<unknown>};

const NUMBER_FIELD = {isStacked: true, selectTextOnFocus: true, returnKeyType: 'done'} as const;

/** Keeps its values after a set, so one more tap repeats it. */
export const SetForm: FC<SetFormProps> = ({initial, action, onSubmit}) => {
  const {values, change} = useDraft({weightKg: String(initial?.weightKg ?? ''), reps: String(initial?.reps ?? '')});
  const {run, fieldErrors, failure} = useAction(() => onSubmit(setFormSchema.parse(values)));
  return (
    <View className="gap-s">
      <View className="-my-s flex-row gap-s">
        <View className="flex-1">
          <TextField
            {...NUMBER_FIELD}
            label="Weight (kg)"
            placeholder="Bodyweight"
            inputMode="decimal"
            value={values.weightKg}
            error={fieldErrors.weightKg}
            onChangeText={(weightKg) => change({weightKg})}
            onEnter={run}
          />
        </View>
        <View className="flex-1">
          <TextField
            {...NUMBER_FIELD}
            label="Reps"
            inputMode="numeric"
            value={values.reps}
            error={fieldErrors.reps}
            onChangeText={(reps) => change({reps})}
            onEnter={run}
          />
        </View>
      </View>
      <View className="flex-row gap-xs">
        {QUICK_REPS.map(String).map((reps) => (
          <Tappable
            key={reps}
            aria-label={`${reps} reps`}
            onPress={() => change({reps})}
            className={classNames('flex-1 items-center rounded-control', reps === values.reps ? 'bg-ink' : 'bg-well')}
          >
            <Typography className={classNames('font-semibold', reps === values.reps && 'text-card')}>{reps}</Typography>
          </Tappable>
        ))}
      </View>
      <ErrorText message={failure} />
      <FilledButton label={action} onPress={run} />
    </View>
  );
};
