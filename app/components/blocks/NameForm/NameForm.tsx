import type {FC} from 'react';
import {z} from 'zod';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useAction} from '@/hooks/useAction';
import {useDraft} from '@/hooks/useDraft';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {mayDiscard} from '@/utils/askToConfirm/mayDiscard';

export type NameSheetProps = {
  title: string;
  label: string;
  saveLabel: string;
  schema: z.ZodString;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for a name. It stays open, with the reason, when saving fails. */
export const NameSheet: FC<NameSheetProps> = ({title, label, saveLabel, schema, initialName, onSave, onClose}) => {
  const {values, change, isChanged} = useDraft({name: initialName});
  useLeaveGuard(isChanged);
  const save = useAction(async () => {
    await onSave(z.object({name: schema}).parse(values).name);
    onClose();
  });
  const {name: nameError, ...otherErrors} = save.fieldErrors;
  return (
    <Sheet title={title} onClose={async () => (!isChanged || await mayDiscard()) && onClose()}>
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
    </Sheet>
  );
};
