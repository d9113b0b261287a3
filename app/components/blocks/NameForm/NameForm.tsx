import {type FC, type Ref, useImperativeHandle} from 'react';
import {z} from 'zod';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useAction} from '@/hooks/useAction';
import {useDraft} from '@/hooks/useDraft';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {mayDiscard} from '@/utils/askToConfirm/mayDiscard';

export type NameFormHandle = {mayLeave: () => Promise<boolean>};

export type NameFormProps = {label: string; saveLabel: string; schema: z.ZodString; initialName: string; onSave: (name: string) => Promise<unknown>};

/** Asks for a name. When saving fails it keeps the name, and shows why. */
export const NameForm: FC<NameFormProps & {ref: Ref<NameFormHandle>}> = ({ref, label, saveLabel, schema, initialName, onSave}) => {
  const {values, change, isChanged} = useDraft({name: initialName});
  const save = useAction(() => onSave(z.object({name: schema}).parse(values).name));
  const {name: nameError, ...otherErrors} = save.fieldErrors;
  useLeaveGuard(isChanged);
  useImperativeHandle(ref, () => ({mayLeave: async () => !isChanged || mayDiscard()}), [isChanged]);

  return (
    <>
      <TextField
        label={label}
        isStacked
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={values.name}
        error={nameError}
        onChangeText={(name) => change({name})}
        onSubmitEditing={() => save.run()}
      />
      <ErrorText message={save.failure ?? Object.values(otherErrors)[0]} />
      <FilledButton label={saveLabel} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
};
