import type {EntryType} from '@journal/core/entries/entryKinds';
import type {FC, PropsWithChildren} from 'react';
import {DateTimeInput} from '@/components/blocks/DateTimeInput/DateTimeInput';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {NoteField} from '@/components/blocks/NoteField/NoteField';
import {Page} from '@/components/blocks/Page/Page';
import {PublicToggle} from '@/components/blocks/PublicToggle/PublicToggle';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import type {EntryFormState} from './useEntryForm';

type EntryFormProps = PropsWithChildren<{
  type: EntryType;
  form: EntryFormState;
  /** Holds Save back while a field is still being filled. */
  isWaiting?: boolean;
}>;

/** A kind's own fields, then the date, note and visibility that every entry has. */
export const EntryForm: FC<EntryFormProps> = ({type, form, isWaiting, children}) => {
  const {values, change, fieldErrors} = form;
  return (
    <Page>
      {children}
      <RowGroup>
        <FieldRow label="Date" error={fieldErrors.startedAt}>
          <DateTimeInput label="Date and time" value={values.startedAt} onChange={(startedAt) => change({startedAt})} />
        </FieldRow>
        <NoteField value={values.note} error={fieldErrors.note} onChange={(note) => change({note})} />
        <PublicToggle type={type} isOn={values.isPublic} onChange={(isPublic) => change({isPublic})} />
      </RowGroup>
      <ErrorText message={Object.keys(fieldErrors).length ? 'Not saved yet. Check the marked fields above.' : form.failure} />
      <FilledButton label="Save" isBusy={form.isBusy} disabled={isWaiting} onPress={form.save} />
    </Page>
  );
};
