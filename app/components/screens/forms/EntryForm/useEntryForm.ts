import type {newEntrySchema} from '@journal/core/entries/entrySchemas';
import type {FieldErrors} from '@journal/core/input/fieldErrors';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import type {z} from 'zod';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {type Draft, useDraft} from '@/hooks/useDraft';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useReturnToJournal} from '@/hooks/useReturnToJournal';

type WithoutId<Entry> = Entry extends unknown ? Omit<Entry, 'id'> : never;
type SharedFields = {startedAt: Date; note: string; isPublic: boolean};

export type EntryFormState<Fields = unknown> = Draft<Fields & SharedFields> & {
  save: () => void;
  isBusy: boolean;
  fieldErrors: FieldErrors;
  failure: string | null;
};

export function useEntryForm<Fields extends object>(
  schema: z.ZodType<WithoutId<z.input<typeof newEntrySchema>>>,
  blank: Fields,
): EntryFormState<Fields> {
  const {logbook} = useAppServices();
  const returnToJournal = useReturnToJournal();
  // One id for the form's life, so that saving twice makes one entry.
  const [id] = useState(() => randomUUID());
  const draft = useDraft<Fields & SharedFields>({...blank, startedAt: new Date(), note: '', isPublic: false});
  const allowLeaving = useLeaveGuard(draft.isChanged);

  const {run, ...outcome} = useAction(async () => {
    await logbook.saveEntry({...schema.parse(draft.values), id});
    allowLeaving();
    returnToJournal();
  });
  return {...draft, ...outcome, save: run};
}
