import type {HistoryEntry} from '@journal/core/history/historyView';
import {type FC, memo} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {EntryPreview} from '@/components/blocks/EntryPreview/EntryPreview';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';

export const EntryCard: FC<{entry: HistoryEntry}> = memo(function EntryCard({entry}) {
  return (
    <Card role="article">
      <EntryPreview entry={entry} />
      <SyncStatus sync={entry.sync} />
    </Card>
  );
});
