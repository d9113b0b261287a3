import {shaveFormSchema} from '@journal/core/entries/entryFormSchemas';
import {GUARD_SIZES} from '@journal/core/shave/shaveSchema';
import type {FC} from 'react';
import {ChoiceChips} from '@/components/blocks/ChoiceChips/ChoiceChips';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextField} from '@/components/blocks/TextField/TextField';
import {EntryForm} from '../EntryForm/EntryForm';
import {useEntryForm} from '../EntryForm/useEntryForm';

const GUARDS = GUARD_SIZES.map((value) => ({value, label: String(value)}));

export const ShaveFormScreen: FC = () => {
  const form = useEntryForm<{guard?: number; area: string}>(shaveFormSchema, {area: ''});
  const {values, change, fieldErrors} = form;
  return (
    <EntryForm type="shave" form={form}>
      <RowGroup>
        <FieldRow label="Guard size" isStacked error={fieldErrors.guard}>
          <ChoiceChips label="Guard size" options={GUARDS} value={values.guard} onChange={(guard) => change({guard})} />
        </FieldRow>
        <TextField
          label="Area"
          placeholder="Beard, head…"
          value={values.area}
          error={fieldErrors.area}
          onChangeText={(area) => change({area})}
          onEnter={form.save}
        />
      </RowGroup>
    </EntryForm>
  );
};
