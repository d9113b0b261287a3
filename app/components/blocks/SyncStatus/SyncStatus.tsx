import type {HistoryEntry} from '@journal/core/history/historyView';
import type {FC} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAppServices} from '@/hooks/useAppServices';

/** Shows nothing once the server has the entry. */
export const SyncStatus: FC<{sync: HistoryEntry['sync']}> = ({sync}) => {
  const {outbox} = useAppServices();
  if (!sync) return null;
  const text = sync.refusal === null ? 'pending sync' : `Not synced: ${sync.refusal}`;
  return (
    <Tappable aria-label={`${text}. Retry`} onPress={() => outbox.retry()} className="flex-row items-center gap-s">
      <Icon name={sync.refusal === null ? 'cloud-upload-outline' : 'cloud-alert-outline'} size={20} tone="muted" />
      <Typography variant="caption" className="flex-1">{text}</Typography>
      <Typography className="font-semibold text-link">Retry</Typography>
    </Tappable>
  );
};
