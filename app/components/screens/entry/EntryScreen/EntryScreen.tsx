import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useEntry} from '@/hooks/useEntry';
import type {ScreenProps} from '@/types/navigation';
import {EntryDetail} from './components/EntryDetail';
import {OthersEntry} from './components/OthersEntry';
import {OwnerActions} from './components/OwnerActions';
import {ReceivedReactions} from './components/ReceivedReactions';

export const EntryScreen: FC<ScreenProps<'Entry'>> = ({route}) => {
  const {entry, summary, error, retry} = useEntry(route.params.id);
  if (!summary) return <Page><OthersEntry id={route.params.id} /></Page>;
  const track = entry && 'points' in entry ? entry : undefined;
  return (
    <Page>
      <Card>
        <EntryDetail entry={summary} track={track} />
        {error && <TextButton label="Couldn't load the full path and tags — Retry" onPress={retry} />}
        {summary.isPublic && <ReceivedReactions entry={summary} />}
        <SyncStatus sync={summary.sync} />
      </Card>
      <OwnerActions entry={summary} track={track} />
    </Page>
  );
};
