import {routeNameSchema} from '@journal/core/savedRoutes/savedRouteSchemas';
import type {FC} from 'react';
import {z} from 'zod';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useAction} from '@/hooks/useAction';
import {useDraft} from '@/hooks/useDraft';
import {mayDiscard} from '@/utils/askToConfirm/mayDiscard';

type RouteNameSheetProps = {title: string; initialName: string; onSave: (name: string) => Promise<unknown>; onClose: () => void};

const formSchema = z.object({name: routeNameSchema});

export const RouteNameSheet: FC<RouteNameSheetProps> = ({title, initialName, onSave, onClose}) => {
  const {values, change, isChanged} = useDraft({name: initialName});
  const save = useAction(async () => {
    await onSave(formSchema.parse(values).name);
    onClose();
  });
  return (
    <Sheet title={title} onClose={async () => (!isChanged || await mayDiscard()) && onClose()}>
      <TextField
        label="Route name"
        isStacked
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={values.name}
        error={save.fieldErrors.name}
        onChangeText={(name) => change({name})}
        onSubmitEditing={() => save.run()}
      />
      <ErrorText message={save.failure ?? save.fieldErrors.points} />
      <FilledButton label="Save route" isBusy={save.isBusy} onPress={save.run} />
    </Sheet>
  );
};
