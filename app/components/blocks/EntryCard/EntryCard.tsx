import type {HistoryEntry} from '@journal/core/history/historyView';
import {type FC, memo} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';
import {LoggedPreview} from './components/LoggedPreview';
import {OutingPreview} from './components/OutingPreview';

export const EntryCard: FC<{entry: HistoryEntry}> = memo(function EntryCard({entry}) {
  return (
    <Card role="article">
      {'line' in entry ? <OutingPreview entry={entry} /> : <LoggedPreview entry={entry} />}
      <SyncStatus sync={entry.sync} />
    </Card>
  );
});
