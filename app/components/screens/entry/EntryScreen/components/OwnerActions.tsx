import type {EntryEdit, EntrySummary, RoutePoint} from '@journal/core/entries/entrySchemas';
import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {NoteField} from '@/components/blocks/NoteField/NoteField';
import {PublicToggle} from '@/components/blocks/PublicToggle/PublicToggle';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {SaveAsRoute} from '@/components/screens/savedRoutes/SaveAsRoute/SaveAsRoute';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

export const OwnerActions: FC<{entry: EntrySummary; track?: {points: RoutePoint[]}}> = ({entry, track}) => {
  const navigation = useNavigation();
  const {logbook} = useAppServices();
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const hasNewNote = typedNote !== null && typedNote !== entry.note;
  const allowLeaving = useLeaveGuard(hasNewNote);

  const edit = useAction(async (change: EntryEdit) => {
    await logbook.editEntry(entry.id, change);
    if (change.note !== undefined) setTypedNote(null);
  });

  const remove = useAction(async () => {
    if (!await askToConfirm({title: 'Delete this entry?', message: 'It will be gone from all your devices.', confirmLabel: 'Delete'})) return;
    await logbook.deleteEntry(entry.id);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <RowGroup>
        <NoteField value={typedNote ?? entry.note} onChange={setTypedNote} error={edit.fieldErrors.note} />
        <PublicToggle type={entry.type} isOn={entry.isPublic} onChange={(isPublic) => edit.run({isPublic})} />
      </RowGroup>
      {hasNewNote && <FilledButton label="Save note" isBusy={edit.isBusy} onPress={() => edit.run({note: typedNote})} />}
      {'line' in entry && entry.start && (
        <RowGroup>
          <MenuRow label="Show on map" onPress={() => navigation.navigate('Tabs', {screen: 'Map', params: {reveal: entry.id}}, {pop: true})} />
          {track && track.points.length > 1 && <SaveAsRoute entry={entry} points={track.points} />}
        </RowGroup>
      )}
      <ErrorText message={edit.failure ?? remove.failure} />
      <TextButton label="Delete entry" onPress={remove.run} />
    </>
  );
};
