import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EntryHeading} from '@/components/blocks/EntryHeading/EntryHeading';
import {HistoryGap} from '@/components/blocks/HistoryGap/HistoryGap';
import {LoggedDetails} from '@/components/blocks/LoggedDetails/LoggedDetails';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useEntry} from '@/hooks/useEntry';
import type {ScreenProps} from '@/types/navigation';
import {OutingDetail} from './components/OutingDetail';
import {OwnerActions} from './components/OwnerActions';

export const EntryScreen: FC<ScreenProps<'Entry'>> = ({route}) => {
  const {entry, summary, error, retry} = useEntry(route.params.id);
  if (!summary) {
    return (
      <Page>
        <HistoryGap>
          <Notice icon="map-marker-question-outline" title="This entry is not in your journal" message="It may have been deleted." />
        </HistoryGap>
      </Page>
    );
  }
  const track = entry && 'points' in entry ? entry : undefined;
  return (
    <Page>
      <Card>
        <EntryHeading entry={summary} />
        {'line' in summary ? <OutingDetail outing={summary} track={track} /> : <LoggedDetails entry={summary} isOpen />}
        {error && <TextButton label="Couldn't load the full path and tags — Retry" onPress={retry} />}
        <SyncStatus sync={summary.sync} />
      </Card>
      <OwnerActions entry={summary} track={track} />
    </Page>
  );
};
