import {ENTRY_KINDS, type GpsType} from '@journal/core/entries/entryKinds';
import type {EntryEdit} from '@journal/core/entries/entrySchemas';
import {type FC, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {EntryHeading} from '@/components/blocks/EntryHeading/EntryHeading';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {NoteField} from '@/components/blocks/NoteField/NoteField';
import {OutingFigures} from '@/components/blocks/OutingFigures/OutingFigures';
import {Page} from '@/components/blocks/Page/Page';
import {PathMap} from '@/components/blocks/PathMap/PathMap';
import type {PathMapHandle} from '@/components/blocks/PathMap/types/PathMapProps';
import {PublicToggle} from '@/components/blocks/PublicToggle/PublicToggle';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useElapsedSec} from '@/hooks/useElapsedSec';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';

const ignore = (): void => undefined;

export const SummaryForm: FC<{session: LiveSession; type: GpsType}> = ({session, type}) => {
  const {photos, recorder} = useAppServices();
  const map = useRef<PathMapHandle>(null);
  const [draft, setDraft] = useState({note: session.note, isPublic: session.isPublic});
  const durationSec = useElapsedSec(session);
  const {noun} = ENTRY_KINDS[type];

  // Save stores the draft itself and reports a failure, so these writes need no message of their own.
  useEffect(() => {
    recorder.finish().catch(ignore);
    return () => void recorder.pause().catch(ignore);
  }, [recorder]);

  const edit = (change: EntryEdit): void => {
    setDraft((old) => ({...old, ...change}));
    recorder.annotate(change).catch(ignore);
  };
  const save = useAction(async () => {
    const uri = await map.current?.capture();
    // The image is a nicety: without it the journal draws the path.
    const image = uri ? await photos.keep(uri).catch(ignore) : undefined;
    await recorder.save({...draft, routeImageUrl: image?.url});
  });
  const discard = useAction(async () => {
    const question = {title: `Discard this ${noun}?`, message: 'This cannot be undone.', confirmLabel: 'Discard', cancelLabel: 'Keep'};
    if (await askToConfirm(question)) await recorder.discard();
  });

  return (
    <Page>
      <Card>
        <EntryHeading entry={{type, startedAt: new Date(session.startedAt).toISOString(), isPublic: draft.isPublic}} />
        <OutingFigures outing={{distanceM: session.distanceM, durationSec}} />
        {session.pointCount > 0 ? (
          <View className="aspect-[16/10] w-full overflow-hidden rounded-control">
            <PathMap ref={map} isStill kind={type} segments={session.path} tags={session.tags} />
          </View>
        ) : <Typography className="text-muted">No route was recorded, so this {noun} will have no pin on the map.</Typography>}
      </Card>
      <RowGroup>
        <NoteField value={draft.note} onChange={(note) => edit({note})} error={save.fieldErrors.note} />
        <PublicToggle type={type} isOn={draft.isPublic} onChange={(isPublic) => edit({isPublic})} />
      </RowGroup>
      <ErrorText message={save.failure ?? discard.failure} />
      <FilledButton label="Save" isBusy={save.isBusy} onPress={save.run} />
      <TextButton label={`Discard ${noun}`} disabled={save.isBusy} onPress={discard.run} className="self-center" />
    </Page>
  );
};
